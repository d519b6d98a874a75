import type { ChatMessage, ChatMessageList } from '@/api/schema';

/** A question and its answer. */
export interface Exchange {
  id: string;
  /** Absent while the question is on a page that has not been loaded. */
  questionText?: string;
  /** Absent while the question is being sent, and after that has failed. */
  answer?: ChatMessage;
}

/** Pairs each answer in `pages` with the question before it, newest first. */
export function listExchanges(pages: readonly ChatMessageList[]): Exchange[] {
  const messages = pages.flatMap((page) => [...page.items].reverse());
  return messages.flatMap((answer, index) => {
    if (answer.role !== 'assistant') return [];
    const previousMessage = messages[index + 1];
    const questionText = previousMessage?.role === 'user' ? previousMessage.text : undefined;
    return { id: answer.id, questionText, answer };
  });
}
