import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

export interface GlyphProps {
  color?: string;
  size?: number;
  strokeWidth?: number;
}

export type IconComponent = ComponentType<GlyphProps>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative glyph. The enclosing control carries the accessibility label. */
export function Icon({
  icon: Glyph,
  color = 'primary',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
