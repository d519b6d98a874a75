import type { LineChartProps } from 'react-native-chart-kit/v2';

import type { ChartPoint } from './chart-point';
import { computeLineDomain, resolveBand, type Band } from './scale';

type BandProps = Pick<LineChartProps<ChartPoint>, 'yDomain' | 'referenceBands' | 'referenceLines'>;

/** Returns the LineChart props that fit the y axis to `points` and shade `band` with dashed bounds. */
export function createBandProps(points: ChartPoint[], band: Band, color: string): BandProps {
  const yDomain = computeLineDomain(
    points.map((point) => point.value),
    band,
  );
  const extent = resolveBand(band, yDomain);
  return {
    yDomain,
    referenceBands: extent ? [{ y1: extent[0], y2: extent[1], color, opacity: 0.11 }] : [],
    referenceLines: [band.low, band.high]
      .filter((bound) => typeof bound === 'number')
      .map((y) => ({ y, color, opacity: 0.55, strokeWidth: 1, strokeDasharray: [3, 4] })),
  };
}
