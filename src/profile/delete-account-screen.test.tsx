import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildReport } from '@test/api/report-builders';
import { renderApp } from '@test/render-app';
import { listStoredEntries } from '@test/stored-data';

async function renderWithConfirmation(confirmation: string) {
  const app = await renderApp({ url: '/delete-account', state: { reports: [buildReport()] } });
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), confirmation);
  return app;
}

function getDeleteButton() {
  return screen.getByRole('button', { name: 'Delete my account' });
}

it.each(['', 'DELET', 'delete'])('stays disabled for %j', async (confirmation) => {
  await renderWithConfirmation(confirmation);

  expect(getDeleteButton()).toBeDisabled();
});

it('accepts the space that a keyboard suggestion adds', async () => {
  await renderWithConfirmation('DELETE ');

  expect(getDeleteButton()).toBeEnabled();
});

it('signs out and erases all local data', async () => {
  const { device, getPathname } = await renderWithConfirmation('DELETE');

  await userEvent.press(getDeleteButton());
  await screen.findByText('Your account has been deleted');

  expect(getPathname()).toBe('/welcome');
  expect(await listStoredEntries(device)).toEqual([]);
});

it('stays on the screen and says why when deletion fails', async () => {
  const { server, getPathname } = await renderWithConfirmation('DELETE');
  server.failRoute('DELETE /account');

  await userEvent.press(getDeleteButton());

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(getPathname()).toBe('/delete-account');
});

it('is disabled while offline', async () => {
  const { device } = await renderWithConfirmation('DELETE');

  act(() => device.networkMonitor.setConnected(false));

  expect(getDeleteButton()).toBeDisabled();
});
