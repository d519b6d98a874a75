import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import type { Tone } from './tokens';
import { tintClasses } from './tone-classes';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <View className="max-w-full flex-row">
      <View
        className={clsx(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          tintClasses[tone],
        )}
      >
        {icon && <Icon icon={icon} color={tone} size={13} strokeWidth={2.6} />}
        <Text variant="badge" color={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
