import { randomUUID } from 'node:crypto';

import type { ChatMessage } from '@/api/schema';

import type { RouteHandlers } from './route';

const DEFAULT_PAGE_SIZE = 30;

export function buildChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: randomUUID(),
    role: 'assistant',
    kind: overrides.role === 'user' ? undefined : 'answer',
    text: 'Your LDL cholesterol was 2.4 mmol/L on 12 March 2026.',
    citations: [],
    suggestions: [],
    phoneContacts: [],
    createdAt: '2026-03-14T02:00:00Z',
    ...overrides,
  };
}

export const assistantRoutes: RouteHandlers = {
  'GET /chat': ({ state: { chatMessages }, query }) => {
    const cursor = query.get('cursor');
    const endIndex = cursor
      ? chatMessages.findIndex(({ id }) => id === cursor)
      : chatMessages.length;
    const startIndex = Math.max(0, endIndex - Number(query.get('limit') ?? DEFAULT_PAGE_SIZE));
    const items = chatMessages.slice(startIndex, endIndex);
    return { items, nextCursor: startIndex > 0 ? (items[0]?.id ?? null) : null };
  },
  'POST /chat': ({ state, body: { text } }) => {
    const createdAt = state.now.toISOString();
    const reply = { ...(state.chatReplies.shift() ?? buildChatMessage()), createdAt };
    state.chatMessages.push(buildChatMessage({ role: 'user', text, createdAt }), reply);
    return reply;
  },
  'DELETE /chat': ({ state }) => {
    state.chatMessages = [];
  },
  'GET /chat/suggestions': ({ state }) => ({
    items: state.chatSuggestions,
    hasRecords: state.reports.length > 0,
  }),
};
