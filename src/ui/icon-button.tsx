import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconComponent } from './icon';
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
  className?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full active:opacity-60',
        variants[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} color={variants[variant].color} />
    </Pressable>
  );
}
