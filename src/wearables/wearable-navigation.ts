import { router } from 'expo-router';

import type { Metric } from '@/api/schema';

export function openConnections(): void {
  router.push('/connections');
}

export function openMetric(metric: Metric): void {
  router.push(`/metrics/${metric}`);
}
