import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  /** Both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-field flex-row items-center gap-2.5 rounded-full border bg-card pl-4 pr-1',
        isFocused ? 'border-accent' : 'border-border',
      )}
    >
      <Icon icon={Search} color="tertiary" size={18} />
      <TextInput
        accessibilityLabel={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={strings.common.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
