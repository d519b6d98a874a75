import { randomUUID } from 'node:crypto';

import JSZip from 'jszip';

import type { Session, User } from '@/api/schema';

import { HttpError, type RouteHandlers } from './route';
import type { ApiState } from './state';

export const EMAIL_CODE = '123456';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'member@terang.example',
    dob: null,
    sexAtBirth: 'unspecified',
    heightCm: null,
    appLock: false,
    acceptedDisclaimerVersion: 1,
    disclaimerAcceptedAt: '2026-01-05T02:00:00Z',
    createdAt: '2026-01-05T02:00:00Z',
    ...overrides,
  };
}

export function createSession({ state }: { state: ApiState }): Session {
  state.sessionToken = randomUUID();
  return { token: state.sessionToken, user: state.user };
}

function revokeSession({ state }: { state: ApiState }) {
  state.sessionToken = null;
}

export const accountRoutes: RouteHandlers = {
  'GET /healthz': () => ({ status: 'ok' }),
  'GET /readyz': () => ({ status: 'ok' }),
  'GET /config': ({ state }) => state.publicConfig,
  'POST /auth/email/request': () => ({ resendAfterSeconds: 60 }),
  'POST /auth/email/verify': (request) => {
    if (request.body.code !== EMAIL_CODE) throw new HttpError(400, 'code_incorrect');
    return createSession(request);
  },
  'POST /auth/apple': createSession,
  'POST /auth/google': createSession,
  'POST /auth/signout': revokeSession,
  'GET /account': ({ state }) => state.user,
  'PATCH /account': ({ state, body }) => Object.assign(state.user, body),
  'DELETE /account': revokeSession,
  'GET /export': ({ state }) =>
    new JSZip()
      .file('account.json', JSON.stringify(state.user))
      .file('reports.json', JSON.stringify(state.reports))
      .generateAsync({ type: 'uint8array' }),
};
