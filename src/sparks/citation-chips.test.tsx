import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import type { Citation } from '@/api/schema';

import { CitationChips } from './citation-chips';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

beforeEach(() => jest.clearAllMocks());

function renderChip(citation: Partial<Citation>) {
  render(
    <CitationChips
      citations={[{ kind: 'data', ref: 'row:1', reportId: '2', label: 'LDL', ...citation }]}
    />,
  );
}

it.each([
  ['row:1', { pathname: '/reports/[reportId]', params: { reportId: '2', rowId: '1' } }],
  ['report:3', '/reports/3'],
  ['metric:steps', '/metrics/steps'],
  ['family:4', '/family'],
])('opens the screen for %s', (ref, expectedHref) => {
  renderChip({ ref });

  fireEvent.press(screen.getByRole('button'));

  expect(router.push).toHaveBeenCalledWith(expectedHref);
});

it('opens a science citation in the browser', () => {
  renderChip({ kind: 'science', ref: 'https://source.example/ldl' });

  fireEvent.press(screen.getByRole('link'));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://source.example/ldl');
});

it('marks a row that was edited after it was cited', () => {
  renderChip({ state: 'edited' });

  expect(screen.getByText('LDL (since edited)')).toBeOnTheScreen();
});

it('does not navigate to a deleted row', () => {
  renderChip({ state: 'deleted' });

  fireEvent.press(screen.getByText('LDL (since deleted)'));

  expect(router.push).not.toHaveBeenCalled();
});
