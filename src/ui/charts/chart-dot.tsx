import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { useTheme } from '../theme';
import type { Tone } from '../tokens';

interface ChartDotProps {
  x: number;
  y: number;
  radius: number;
  tone: Tone;
  isHighlighted?: boolean;
}

export function ChartDot({
  x,
  y,
  radius,
  tone,
  isHighlighted = false,
}: ChartDotProps): ReactElement {
  const { colors } = useTheme();
  const fill = colors[`${tone}Fill`];
  return (
    <G>
      {isHighlighted && <Circle cx={x} cy={y} r={radius * 2} fill={fill} opacity={0.2} />}
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={fill}
        stroke={colors.card}
        strokeWidth={radius * 0.4}
      />
    </G>
  );
}
