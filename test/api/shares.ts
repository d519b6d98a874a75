import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import type { Share } from '@/api/schema';

import { ORIGINAL_FILE_CONTENT, PAGE_IMAGE_CONTENT } from './reports';
import { findRecord, requireRecord, type RouteHandlers } from './route';
import type { ApiState } from './state';

export function buildShare(overrides: Partial<Share> = {}): Share {
  return {
    id: randomUUID(),
    url: `https://api.terang.example/s/${randomUUID()}`,
    status: 'active',
    reportIds: [],
    includeOriginals: false,
    revoked: false,
    expiresAt: addDays(new Date(), 7).toISOString(),
    lastOpenedAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function listShares({ shares, now }: ApiState): Share[] {
  return shares.map((share) =>
    share.status === 'active' && new Date(share.expiresAt) <= now
      ? { ...share, status: 'expired' }
      : share,
  );
}

function createSharedContentHandler(content: Uint8Array) {
  return ({ state, params }: { state: ApiState; params: { token: string } }) => {
    const activeShares = listShares(state).filter(({ status }) => status === 'active');
    requireRecord(activeShares.find(({ url }) => url.endsWith(`/s/${params.token}`)));
    return content;
  };
}

export const shareRoutes: RouteHandlers = {
  'GET /shares': ({ state }) => ({ items: listShares(state) }),
  'POST /shares': ({ state, body: { requestId, expiresInDays, ...fields } }) => {
    const expiresAt = addDays(state.now, expiresInDays).toISOString();
    const share = buildShare({ ...fields, expiresAt, createdAt: state.now.toISOString() });
    state.shares.unshift(share);
    return share;
  },
  'DELETE /shares/{id}': ({ state, params }) => {
    Object.assign(findRecord(state.shares, params.id), { revoked: true, status: 'revoked' });
  },
  'GET /s/{token}': createSharedContentHandler(Buffer.from('<h1>Shared reports</h1>')),
  'GET /s/{token}/reports/{id}/pages/{pageNumber}': createSharedContentHandler(PAGE_IMAGE_CONTENT),
  'GET /s/{token}/files/{key}': createSharedContentHandler(ORIGINAL_FILE_CONTENT),
};
