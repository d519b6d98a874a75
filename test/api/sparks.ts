import { randomUUID } from 'node:crypto';

import type { Spark } from '@/api/schema';

import { findRecord, type RouteHandlers } from './route';

export function buildSpark(overrides: Partial<Spark> = {}): Spark {
  return {
    id: randomUUID(),
    kind: 'strength',
    title: 'Your lipids have stayed in range',
    body: 'Every lipid result was within its range in your last three reports.',
    evidence: [],
    evidenceDate: '2026-03-12',
    question: 'How are my lipids?',
    dismissed: false,
    createdAt: '2026-03-14T02:00:00Z',
    ...overrides,
  };
}

export const sparkRoutes: RouteHandlers = {
  'GET /sparks': ({ state, query }) => ({
    items: state.sparks.filter(
      (spark) => !spark.dismissed || query.get('includeDismissed') === 'true',
    ),
  }),
  'PATCH /sparks/{id}': ({ state, params, body }) =>
    Object.assign(findRecord(state.sparks, params.id), body),
};
