import type * as Schema from '@/api/schema';

import { buildUser } from './account';

/** The records that the in-memory API stores and returns. It derives nothing from them. */
export function createApiState() {
  return {
    /** The API's clock, which a test can assign. The phone's clock starts at the same time. */
    now: new Date(),
    publicConfig: {
      dataProtectionContact: 'privacy@terang.example',
      disclaimerVersion: 1,
      identityProviders: ['apple', 'google'],
    } as Schema.PublicConfig,
    user: buildUser(),
    sessionToken: null as string | null,
    reports: [] as Schema.ReportDetail[],
    expectedFileCounts: {} as Record<string, number>,
    biomarkers: [] as Schema.Biomarker[],
    trends: [] as Schema.Trend[],
    trendDetails: {} as Record<string, Schema.TrendDetail>,
    sparks: [] as Schema.Spark[],
    familyMembers: [] as Schema.FamilyMember[],
    familyConditions: [] as Schema.FamilyCondition[],
    connections: [] as Schema.Connection[],
    dailyMetrics: [] as Schema.DailyMetric[],
    metricSeries: [] as Schema.MetricSeries[],
    reportMetrics: {} as Record<string, Schema.MetricAverage[]>,
    chatMessages: [] as Schema.ChatMessage[],
    /** The replies to the next questions, in order. */
    chatReplies: [] as Schema.ChatMessage[],
    chatSuggestions: [] as string[],
    shares: [] as Schema.Share[],
  };
}

export type ApiState = ReturnType<typeof createApiState>;
