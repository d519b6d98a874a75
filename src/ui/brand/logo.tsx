import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { brandColors } from '../tokens';

/** Terang's mark, a sun rising over the lines of a report. It needs a dark background. */
export function Logo({ size }: { size: number }): ReactElement {
  const { cream, gold, mint } = brandColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="10 10 80 80">
        <Path
          d="M29 52a21 21 0 0 1 42 0Z"
          fill={gold}
          stroke={gold}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <G fill="none" strokeWidth={5.5} strokeLinecap="round">
          <Path
            d="M50 21v-6M32.2 26.6l-3.4-4.9M67.8 26.6l3.4-4.9M20.9 41.4l-5.7-2.1M79.1 41.4l5.7-2.1"
            stroke={gold}
          />
          <Path d="M18 63h64" stroke={cream} />
          <Path d="M30 74h28M42 85h16" stroke={mint} />
        </G>
        <Circle cx={69} cy={74} r={3.75} fill={gold} />
      </Svg>
    </View>
  );
}
