import type { ReactElement } from 'react';

import type { Spark } from '@/api/schema';
import { SeriesPreview } from '@/trends/series-preview';

import { ComparisonChart } from './comparison-chart';
import { sparkKinds } from './spark-kinds';

export function SparkChart({ spark }: { spark: Spark }): ReactElement | null {
  if (spark.comparison) return <ComparisonChart comparison={spark.comparison} />;
  return spark.chart ? (
    <SeriesPreview chart={spark.chart} tone={sparkKinds[spark.kind].tone} />
  ) : null;
}
