import type { Provider } from '@/api/schema';

import type { SourceApp } from './health-store';

/** Bundle identifiers and package names, in descending order of priority. */
export const SOURCE_IDS: Record<SourceApp, string[]> = {
  oura: ['com.ouraring.oura'],
  whoop: ['com.whoop.iphone', 'com.whoop.android'],
  fitbit: ['com.fitbit.FitbitMobile'],
};

const PRIORITIZED_SOURCE_IDS = Object.values(SOURCE_IDS).flat();

export function isSourceApp(provider: Provider): provider is SourceApp {
  return provider in SOURCE_IDS;
}

/** Returns 0 for the highest priority. All unlisted sources share the lowest. */
export function getSourceRank(sourceId: string): number {
  const index = PRIORITIZED_SOURCE_IDS.indexOf(sourceId);
  return index < 0 ? PRIORITIZED_SOURCE_IDS.length : index;
}
