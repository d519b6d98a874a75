import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';

import { advanceTime, renderApp } from '@test/render-app';

const url = '/export';

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(1);
}

it('opens the archive in the share sheet', async () => {
  const { device } = await renderApp({ url, state: { now: new Date('2026-03-14T02:00:00Z') } });

  await pressButton('Export ZIP');
  await waitFor(() => expect(device.files.sharedFiles).toHaveLength(1));

  const { name, content } = device.files.sharedFiles[0]!;
  expect(name).toBe('terang-export-2026-03-14.zip');
  expect(Object.keys((await JSZip.loadAsync(content)).files)).toContain('account.json');
});

it('deletes its copy even when the share sheet fails', async () => {
  const { device } = await renderApp({ url });
  jest.spyOn(device.files, 'shareFile').mockRejectedValue(new Error('share sheet unavailable'));

  await pressButton('Export ZIP');
  await screen.findByText(/Something went wrong/);

  expect(device.files.temporaryFiles.size).toBe(0);
});

it.each([
  [40_000_000, '12.4 MB of 40.0 MB'],
  [null, '12.4 MB'],
])('shows progress towards %s bytes as %s', async (totalByteCount, expectedText) => {
  const progress = { receivedByteCount: 12_400_000, totalByteCount };
  const { server, device } = await renderApp({ url });
  server.stallRoute('GET /export');

  await pressButton('Export ZIP');
  act(() => device.fileTransfer.downloadFile.mock.lastCall?.[0].onProgress(progress));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers the export again, without an error, after Cancel', async () => {
  const { server } = await renderApp({ url });
  server.stallRoute('GET /export');

  await pressButton('Export ZIP');
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Export ZIP' })).toBeEnabled();
});

it('can be retried after it stalls', async () => {
  const { server, device } = await renderApp({ url });
  server.stallRoute('GET /export');
  await pressButton('Export ZIP');
  await advanceTime(15_000);

  server.restoreRoute('GET /export');
  await pressButton('Try again');

  await waitFor(() => expect(device.files.sharedFiles).toHaveLength(1));
});

it('is disabled while offline', async () => {
  const { device } = await renderApp({ url });

  act(() => device.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', { name: 'Export ZIP' })).toBeDisabled();
});
