import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Action } from './action';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';

/** A button with its icon above its label, so that three fit in a row on a small phone. */
export function ActionTile({
  label,
  icon,
  isDisabled = false,
  onPress,
}: Action & { icon: IconComponent }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-button flex-1 items-center justify-center gap-1 rounded-field bg-accent-tint px-1 py-2.5 active:opacity-70',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} color="accent" size={18} strokeWidth={2.3} />
      <Text variant="badge" color="accent" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
