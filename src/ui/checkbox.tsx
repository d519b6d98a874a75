import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-small border-2',
        isChecked ? 'border-accent bg-accent' : 'border-neutral-fill',
      )}
    >
      {isChecked && <Icon icon={Check} color="inverse" size={15} strokeWidth={3.2} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isDisabled = false,
}: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={clsx(
        'min-h-touch flex-row gap-3 py-2.5 active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <CheckboxIndicator isChecked={isChecked} />
      <Text className="flex-1">{label}</Text>
    </Pressable>
  );
}
