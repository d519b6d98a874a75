import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from './theme';
import { radii, type Tone } from './tokens';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. Omit it for an indeterminate bar. */
  progress?: number;
  tone?: Tone;
}

export function ProgressBar({
  accessibilityLabel,
  progress,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isAnimated = !useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress === undefined ? undefined : Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={isAnimated}
        indeterminate={progress === undefined && isAnimated}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={radii.small}
        color={colors[`${tone}Fill`]}
        unfilledColor={colors[`${tone}Tint`]}
      />
    </View>
  );
}
