import {
  infiniteQueryOptions,
  queryOptions,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import type { ChatMessage, ChatQuestion } from '@/api/schema';

export type Question = Required<ChatQuestion>;

/** Pages run from newest to oldest, and the messages within a page from oldest to newest. */
export const chatHistoryQuery = infiniteQueryOptions({
  queryKey: queryKeys.chatMessages,
  initialPageParam: null as string | null,
  queryFn: ({ pageParam, signal }) =>
    unwrapResponse(
      api.GET('/chat', { params: { query: { cursor: pageParam ?? undefined } }, signal }),
    ),
  getNextPageParam: (page) => page.nextCursor,
});

export const suggestionListQuery = queryOptions({
  queryKey: queryKeys.chatSuggestions,
  queryFn: ({ signal }) => unwrapResponse(api.GET('/chat/suggestions', { signal })),
});

const { queryKey } = chatHistoryQuery;

const EMPTY_HISTORY = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function createQuestionMessage({ requestId, text }: Question, createdAt: string): ChatMessage {
  return {
    id: requestId,
    role: 'user',
    text,
    citations: [],
    suggestions: [],
    phoneContacts: [],
    createdAt,
  };
}

async function appendToCachedHistory(answer: ChatMessage, question: Question): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  const needsRefetch = !state?.data || state.isInvalidated || state.fetchStatus === 'fetching';
  // A response that predates the answer would remove it again.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (history = EMPTY_HISTORY) => {
    const [latestPage, ...earlierPages] = history.pages;
    if (!latestPage || latestPage.items.some(({ id }) => id === answer.id)) return history;
    const items = [...latestPage.items, createQuestionMessage(question, answer.createdAt), answer];
    return { ...history, pages: [{ ...latestPage, items }, ...earlierPages] };
  });
  if (needsRefetch) void queryClient.invalidateQueries({ queryKey });
}

export function useAskQuestionMutation(): UseMutationResult<ChatMessage, Error, Question> {
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/chat', { body })),
    onSuccess: appendToCachedHistory,
  });
}

export function useClearChatMutation(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.DELETE('/chat'),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, EMPTY_HISTORY);
    },
  });
}
