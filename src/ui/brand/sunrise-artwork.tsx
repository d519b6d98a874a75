import { clsx } from 'clsx';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { brandColors } from '../tokens';

/** Concentric rings around the sun. Each has one dot, at an angle in degrees clockwise from the top. */
const RINGS = [
  { radius: 112, opacity: 0.45, dotAngle: 52, dotColor: brandColors.cream },
  { radius: 156, opacity: 0.3, dotAngle: -24, dotColor: brandColors.mint },
  { radius: 208, opacity: 0.2, dotAngle: 32, dotColor: brandColors.mint },
  { radius: 268, opacity: 0.13, dotAngle: -12, dotColor: brandColors.gold },
  { radius: 336, opacity: 0.08, dotAngle: 14, dotColor: brandColors.mint },
];

interface SunriseArtworkProps {
  /** The artwork's diameter in points. */
  size: number;
  /** Positions the sun's centre in its parent. The artwork overflows from that point. */
  className: string;
  hasDots?: boolean;
}

export function SunriseArtwork({
  size,
  className,
  hasDots = true,
}: SunriseArtworkProps): ReactElement {
  const glowId = useId();
  const sunId = useId();
  return (
    <View aria-hidden className={clsx('pointer-events-none absolute h-px w-px', className)}>
      <View
        className="absolute"
        style={{ left: -size / 2, top: -size / 2, width: size, height: size }}
      >
        <Svg width={size} height={size} viewBox="-400 -400 800 800">
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0.15} stopColor={brandColors.gold} stopOpacity={0.6} />
              <Stop offset={0.34} stopColor={brandColors.mint} stopOpacity={0.24} />
              <Stop offset={0.62} stopColor={brandColors.green} stopOpacity={0.3} />
              <Stop offset={1} stopColor={brandColors.green} stopOpacity={0} />
            </RadialGradient>
            <LinearGradient id={sunId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={brandColors.cream} />
              <Stop offset={0.55} stopColor={brandColors.gold} />
            </LinearGradient>
          </Defs>
          <Circle r={400} fill={`url(#${glowId})`} />
          {RINGS.map(({ radius, opacity, dotAngle, dotColor }) => (
            <G key={radius} transform={`rotate(${dotAngle})`}>
              <Circle
                r={radius}
                fill="none"
                stroke={brandColors.mint}
                strokeOpacity={opacity}
                strokeWidth={1.2}
              />
              {hasDots && <Circle cy={-radius} r={11} fill={dotColor} opacity={0.16} />}
              {hasDots && <Circle cy={-radius} r={4.5} fill={dotColor} />}
            </G>
          ))}
          <Circle r={76} fill={`url(#${sunId})`} />
        </Svg>
      </View>
    </View>
  );
}
