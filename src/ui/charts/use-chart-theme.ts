import { useMemo } from 'react';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { useTheme } from '../theme';
import { fontFamilies, typography } from '../tokens';

export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      background: 'transparent',
      plotBackground: 'transparent',
      grid: colors.border,
      axis: colors.border,
      text: colors.tertiary,
      mutedText: colors.tertiary,
      typography: { fontFamily: fontFamilies.manrope, axisLabelSize: typography.micro.fontSize },
    }),
    [colors],
  );
}
