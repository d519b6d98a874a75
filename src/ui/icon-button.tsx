import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

const variants = {
  outlined: { className: 'border border-border bg-card', color: 'primary' },
  primary: { className: 'bg-button', color: 'inverse' },
  accent: { className: 'bg-accent', color: 'inverse' },
  translucent: { className: 'bg-border', color: 'primary' },
  plain: { className: '', color: 'tertiary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  isDisabled = false,
  isLoading = false,
  className,
}: IconButtonProps): ReactElement {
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
        'h-touch w-touch items-center justify-center rounded-full active:opacity-60',
        variants[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </Pressable>
  );
}
