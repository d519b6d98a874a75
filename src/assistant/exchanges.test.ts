import { buildChatMessage } from '@test/api/assistant';

import { listExchanges } from './exchanges';

const question = buildChatMessage({ role: 'user', text: 'What is my LDL?' });
const answer = buildChatMessage();

describe('listExchanges', () => {
  it('pairs an answer with a question on the earlier page', () => {
    const pages = [
      { items: [answer], nextCursor: answer.id },
      { items: [question], nextCursor: null },
    ];

    expect(listExchanges(pages)).toEqual([{ id: answer.id, questionText: question.text, answer }]);
  });

  it('keeps an answer whose question is not loaded', () => {
    expect(listExchanges([{ items: [answer], nextCursor: answer.id }])).toEqual([
      { id: answer.id, answer },
    ]);
  });
});
