import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import type { Tone } from './tokens';
import { tintClasses } from './tone-classes';

const sizes = {
  small: { className: 'h-8 w-8 rounded-full', iconSize: 16 },
  medium: { className: 'h-touch w-touch rounded-tile', iconSize: 20 },
  large: { className: 'h-16 w-16 rounded-full', iconSize: 26 },
};

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof sizes;
}

export function IconTile({ icon, tone = 'accent', size = 'medium' }: IconTileProps): ReactElement {
  return (
    <View className={clsx('items-center justify-center', sizes[size].className, tintClasses[tone])}>
      <Icon icon={icon} color={tone} size={sizes[size].iconSize} />
    </View>
  );
}
