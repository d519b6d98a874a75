import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { ChatMessageList } from '@/api/schema';
import { useAnnouncement } from '@/ui/use-announcement';

import { chatHistoryQuery, useAskQuestionMutation } from './chat-queries';
import { listExchanges, type Exchange } from './exchanges';

export interface Conversation {
  historyQuery: UseInfiniteQueryResult<InfiniteData<ChatMessageList>>;
  /** Newest first. The first has no answer while it is being sent or after that has failed. */
  exchanges: Exchange[];
  canAsk: boolean;
  sendError: Error | null;
  askQuestion: (text: string) => void;
  retryQuestion: () => void;
  discardFailedQuestion: () => void;
}

/** Sends the route's `question` parameter once, as soon as no other question is pending. */
function useQuestionParameter(askQuestion: (text: string) => void, isPending: boolean): void {
  const { question } = useLocalSearchParams();
  const text = typeof question === 'string' ? question.trim() : '';
  useFocusEffect(
    useCallback(() => {
      if (!text || isPending) return;
      router.setParams({ question: undefined });
      askQuestion(text);
    }, [askQuestion, isPending, text]),
  );
}

export function useConversation(): Conversation {
  const isOnline = useIsOnline();
  const historyQuery = useInfiniteQuery(chatHistoryQuery);
  const {
    mutate,
    reset,
    variables: question,
    data: answer,
    error,
    isPending,
  } = useAskQuestionMutation();
  const askQuestion = useCallback(
    (text: string) => mutate({ text, requestId: randomUUID() }),
    [mutate],
  );
  useQuestionParameter(askQuestion, isPending);
  useAnnouncement(answer?.text);

  const storedExchanges = listExchanges(historyQuery.data?.pages ?? []);
  const unsentExchanges =
    question && !answer ? [{ id: question.requestId, questionText: question.text }] : [];
  return {
    historyQuery,
    exchanges: [...unsentExchanges, ...storedExchanges],
    canAsk: isOnline && !isPending,
    sendError: error,
    askQuestion,
    // The same `requestId` keeps the server from storing a question twice.
    retryQuestion: () => question && mutate(question),
    discardFailedQuestion: reset,
  };
}
