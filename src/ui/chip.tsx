import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isDisabled = false,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-touch max-w-full justify-center py-1 active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <View
        className={clsx(
          'flex-row items-center gap-1.5 rounded-card border px-4 py-2',
          isSelected ? 'border-button bg-button' : 'border-border bg-card',
        )}
      >
        {icon && <Icon icon={icon} color={isSelected ? 'inverse' : 'accent'} size={15} />}
        <Text variant="overline" color={isSelected ? 'inverse' : 'primary'} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
