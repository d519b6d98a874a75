import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import type { ChatMessage } from '@/api/schema';
import { openQuestion } from '@/ui/ask-about-button';
import { buildChatMessage } from '@test/api/assistant';
import { buildReport } from '@test/api/report-builders';
import { advanceTime, renderApp } from '@test/render-app';
import { disconnectNetwork, fillField, getButton, pressButton } from '@test/screen-actions';

const url = '/ask';
const QUESTION = 'Is my cholesterol changing?';
const ANSWER = buildChatMessage().text;

function buildExchange(questionText: string, answerFields: Partial<ChatMessage> = {}) {
  return [
    buildChatMessage({ role: 'user', text: questionText }),
    buildChatMessage({ text: 'Earlier answer', ...answerFields }),
  ];
}

async function sendQuestion() {
  await fillField('Your question', QUESTION);
  await pressButton('Send');
}

describe('Ask', () => {
  it('explains that a report comes first when there are no records', async () => {
    await renderApp({ url, state: { chatSuggestions: [QUESTION] } });

    expect(await screen.findByText('Upload a report first')).toBeOnTheScreen();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('asks a suggested question', async () => {
    await renderApp({ url, state: { chatSuggestions: [QUESTION], reports: [buildReport()] } });
    await screen.findByText('Try asking');

    await pressButton(QUESTION);

    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  it('moves a typed question into the conversation, with its answer', async () => {
    await renderApp({ url });

    await sendQuestion();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  it('does not send a blank question', async () => {
    await renderApp({ url });

    await fillField('Your question', '  \n ');

    expect(getButton('Send')).toBeDisabled();
  });

  it('holds the next question while an answer is pending', async () => {
    await renderApp({ url, prepare: ({ server }) => server.stallRoute('POST /chat') });
    await sendQuestion();

    await fillField('Your question', 'And my HDL?');

    expect(screen.getByText('Looking through your records…')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  it('retries a failed question with the same request', async () => {
    const { server } = await renderApp({ url });
    server.failRoute('POST /chat');
    await sendQuestion();
    server.restoreRoute('POST /chat');

    await pressButton('Try again');

    const [firstRequest, secondRequest] = server.listRequests('POST /chat');
    expect(secondRequest?.body).toEqual(firstRequest?.body);
    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  it('answers even when the history cannot be loaded', async () => {
    await renderApp({ url, prepare: ({ server }) => server.failRoute('GET /chat') });

    await sendQuestion();

    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  it('adds the question of a link to the stored history once', async () => {
    const state = { chatMessages: buildExchange('Earlier question') };
    const { server } = await renderApp({
      url: `/ask?question=${encodeURIComponent(QUESTION)}`,
      state,
    });

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(await screen.findByText('Earlier question')).toBeOnTheScreen();
    expect(server.listRequests('POST /chat')).toHaveLength(1);
  });

  it('sends the same linked question again on a second visit', async () => {
    const { server } = await renderApp({ url: `/ask?question=${encodeURIComponent(QUESTION)}` });
    await screen.findByText(ANSWER);

    act(() => openQuestion(QUESTION));
    await advanceTime(1);

    expect(server.listRequests('POST /chat')).toHaveLength(2);
  });

  it('offers follow-up questions under the latest answer only', async () => {
    const chatMessages = [
      ...buildExchange('First', { suggestions: ['Earlier suggestion'] }),
      ...buildExchange('Second', { suggestions: ['Latest suggestion'] }),
    ];
    await renderApp({ url, state: { chatMessages } });

    expect(getButton('Latest suggestion')).toBeOnTheScreen();
    expect(screen.queryByText('Earlier suggestion')).toBeNull();
  });

  it('loads the earlier page at the end of the list', async () => {
    const chatMessages = Array.from({ length: 20 }, (_, index) =>
      buildExchange(`Question ${index}`),
    ).flat();
    await renderApp({ url, state: { chatMessages } });
    const getListProps = () => screen.UNSAFE_getByType(FlatList).props;
    expect(getListProps().data).toHaveLength(15);

    act(() => getListProps().onEndReached());
    await advanceTime(1);

    expect(getListProps().data).toHaveLength(20);
  });

  it('clears the conversation after confirmation', async () => {
    const { server } = await renderApp({ url, state: { chatMessages: buildExchange(QUESTION) } });

    await pressButton('Clear conversation');
    await pressButton('Clear');

    expect(server.state.chatMessages).toEqual([]);
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it.each([
    ['an empty', []],
    ['an ongoing', buildExchange(QUESTION)],
  ])('shows the disclaimer in %s conversation', async (_name, chatMessages) => {
    await renderApp({ url, state: { chatMessages } });

    expect(screen.getByText(/For education, not diagnosis/)).toBeOnTheScreen();
  });

  it('disables the question field under a banner while offline', async () => {
    const { device } = await renderApp({ url });

    await disconnectNetwork(device);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toBeDisabled();
  });
});
