import { screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { ChatMessage, Citation } from '@/api/schema';
import { buildChatMessage } from '@test/api/assistant';
import { renderApp } from '@test/render-app';
import { getButton, pressButton } from '@test/screen-actions';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const source: Citation = {
  kind: 'science',
  ref: 'https://source.example/ldl',
  label: 'Cholesterol levels',
};
const urgentReply = {
  kind: 'urgent_care' as const,
  phoneContacts: [{ label: 'Ambulance', number: '995' }],
};

function buildRowCitations(rowCount: number): Citation[] {
  return Array.from({ length: rowCount }, (_, index) => ({
    kind: 'data',
    ref: `row:row-${index}`,
    reportId: 'report',
    label: `Result ${index}`,
  }));
}

function renderAnswer(fields: Partial<ChatMessage>) {
  return renderApp({ url: '/ask', state: { chatMessages: [buildChatMessage(fields)] } });
}

describe('Answer', () => {
  it('lays out paragraphs and list lines separately', async () => {
    await renderAnswer({
      text: 'Two results stand out:\n• LDL is high.\n• ALT is high.\n\nAsk your doctor.',
    });

    for (const line of [
      'Two results stand out:',
      'LDL is high.',
      'ALT is high.',
      'Ask your doctor.',
    ]) {
      expect(screen.getByText(line)).toBeOnTheScreen();
    }
  });

  it('draws the chart of a trend', async () => {
    const points = [
      { date: '2025-03-12', value: 100, displayValue: '100' },
      { date: '2026-03-12', value: 125, displayValue: '125' },
    ];
    await renderAnswer({
      chart: { name: 'LDL', displayUnit: 'mg/dL', refLow: null, refHigh: 130, points },
    });

    expect(screen.getByRole('img', { name: /^LDL/ })).toBeOnTheScreen();
  });

  it('opens the cited row from a data chip', async () => {
    const { getPathname } = await renderAnswer({ citations: buildRowCitations(1) });

    await pressButton('Your data: Result 0');

    expect(getPathname()).toBe('/reports/report?rowId=row-0');
  });

  it('opens the source from a science chip', async () => {
    await renderAnswer({ citations: [source] });

    await userEvent.press(screen.getByRole('link', { name: 'Source: Cholesterol levels' }));

    expect(openBrowserAsync).toHaveBeenCalledWith(source.ref);
  });

  it('keeps a chip of each kind visible among many citations', async () => {
    await renderAnswer({ citations: [...buildRowCitations(12), source] });

    expect(screen.getAllByRole('button', { name: /^Your data/ })).toHaveLength(2);
    expect(screen.getByRole('link', { name: /^Source/ })).toBeOnTheScreen();
  });

  it('opens a collapsed citation from the full list', async () => {
    const { getPathname } = await renderAnswer({ citations: [...buildRowCitations(12), source] });

    await pressButton('See all 13');
    await pressButton('Your data: Result 11');

    expect(getPathname()).toBe('/reports/report?rowId=row-11');
  });

  it.each(['edited', 'deleted'] as const)(
    'never collapses the chip of a row since %s',
    async (state) => {
      const citations = buildRowCitations(12);
      Object.assign(citations[11]!, { state });
      await renderAnswer({ citations });

      expect(getButton(new RegExp(`Result 11.*${state}`, 'i'))).toBeOnTheScreen();
    },
  );

  it('dials the number of an urgent reply', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderAnswer(urgentReply);

    await pressButton('Call 995, Ambulance');

    expect(openUrl).toHaveBeenCalledWith('tel:995');
  });

  it('gives the number to dial when the device cannot call', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler for tel:'));
    await renderAnswer(urgentReply);

    await pressButton('Call 995, Ambulance');

    expect(screen.getByText(/Dial 995 from a phone/)).toBeOnTheScreen();
  });
});
