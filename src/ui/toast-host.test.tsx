import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { hideToast, showToast } from './toast';
import { ToastHost } from './toast-host';

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
  render(<ToastHost />);
});

afterEach(() => jest.useRealTimers());

it('hides a message after four seconds', () => {
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4_000));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('shows a message with an action for longer', () => {
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }));

  act(() => jest.advanceTimersByTime(7_000));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('keeps a toast that its own action shows', () => {
  const action = { label: 'Undo', onPress: () => showToast({ message: 'Restored' }) };
  act(() => showToast({ message: 'Removed', action }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('Restored')).toBeOnTheScreen();
});
