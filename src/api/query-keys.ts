import type { PageSize } from './schema';

/** Keys that start with `health` hold data that the server derives from the member's records. */
export const queryKeys = {
  liveness: ['liveness'],
  publicConfig: ['publicConfig'],
  identityProviders: ['identityProviders'],
  healthStoreAvailability: ['healthStoreAvailability'],
  account: ['account'],
  biomarkers: ['biomarkers'],
  familyConditions: ['familyConditions'],
  pageImages: (reportId: string) => ['pageImages', reportId] as const,
  pageImage: (reportId: string, pageNumber: number, size: PageSize) =>
    ['pageImages', reportId, pageNumber, size] as const,

  health: ['health'],
  reports: ['health', 'reports'],
  reportDetails: ['health', 'report'],
  report: (reportId: string) => ['health', 'report', reportId] as const,
  reportMetrics: (reportId: string) => ['health', 'report', reportId, 'metrics'] as const,
  trends: ['health', 'trends'],
  trend: (biomarkerCode: string) => ['health', 'trend', biomarkerCode] as const,
  sparks: ['health', 'sparks'],
  family: ['health', 'family'],
  connections: ['health', 'connections'],
  metricOverview: ['health', 'metricOverview'],
  chatMessages: ['health', 'chatMessages'],
  chatSuggestions: ['health', 'chatSuggestions'],
  shares: ['health', 'shares'],
} as const;
