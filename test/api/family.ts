import { randomUUID } from 'node:crypto';

import type { FamilyMember } from '@/api/schema';

import { findRecord, removeRecord, type RouteHandlers } from './route';

export function buildFamilyMember(overrides: Partial<FamilyMember> = {}): FamilyMember {
  return {
    id: randomUUID(),
    relation: 'parent',
    condition: 'Type 2 diabetes',
    onsetAge: null,
    ...overrides,
  };
}

export const familyRoutes: RouteHandlers = {
  'GET /family': ({ state }) => ({ items: state.familyMembers }),
  'GET /family/conditions': ({ state }) => ({ items: state.familyConditions }),
  'POST /family': ({ state, body: { requestId, ...fields } }) => {
    const familyMember = buildFamilyMember(fields);
    state.familyMembers.push(familyMember);
    return familyMember;
  },
  'PATCH /family/{id}': ({ state, params, body }) =>
    Object.assign(findRecord(state.familyMembers, params.id), body),
  'DELETE /family/{id}': ({ state, params }) => removeRecord(state.familyMembers, params.id),
};
