import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text, type TextColor } from './text';
import { useTheme } from './theme';

const variants = {
  primary: { className: 'bg-button', color: 'inverse' },
  secondary: { className: 'border border-border-strong', color: 'primary' },
  tinted: { className: 'bg-accent-tint', color: 'accent' },
  plain: { className: '', color: 'accent' },
  destructive: { className: 'bg-danger', color: 'inverse' },
  plainDestructive: { className: '', color: 'danger' },
} satisfies Record<string, { className: string; color: TextColor }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  /** `compact` is the height for use inside a card. */
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { color } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        size === 'regular' ? 'min-h-button px-6' : 'min-h-touch px-4',
        variants[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} strokeWidth={2.3} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
