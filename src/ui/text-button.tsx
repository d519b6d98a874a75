import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text, type TextColor } from './text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: TextColor;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

/** A small action without horizontal padding, so that it aligns with adjacent text. */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-touch min-w-touch max-w-full flex-row items-center gap-1.5 active:opacity-60',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={16} strokeWidth={2.2} />}
      <Text variant="overline" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
