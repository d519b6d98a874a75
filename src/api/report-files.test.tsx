import { act, screen, userEvent } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { buildReport } from '@test/api/report-builders';
import { ORIGINAL_FILE_CONTENT, PAGE_IMAGE_CONTENT } from '@test/api/reports';
import { advanceTime, launchApp, renderApp } from '@test/render-app';
import { listStoredEntries } from '@test/stored-data';

import { useOpenOriginalMutation, usePageImageQuery } from './report-files';

const report = buildReport();
const pageUri = `data:image/jpeg;base64,${PAGE_IMAGE_CONTENT.toString('base64')}`;

function FileViewer() {
  const page = usePageImageQuery({ reportId: report.id, pageNumber: 1, size: 'full' });
  const openOriginal = useOpenOriginalMutation();
  const request = { reportId: report.id, file: report.files[0]!, title: '../Lipids 12/3: 100%' };
  return (
    <>
      <Text>{page.data}</Text>
      <Button title="Open" onPress={() => openOriginal.mutate(request)} />
    </>
  );
}

async function openOriginal() {
  await userEvent.press(screen.getByRole('button', { name: /open/i }));
  await advanceTime(1);
}

async function renderWithOpenedFiles() {
  const app = await renderApp({ component: FileViewer, state: { reports: [report] } });
  await screen.findByText(pageUri);
  await openOriginal();
  return app;
}

it('shows an opened page after an offline cold start', async () => {
  const app = await renderWithOpenedFiles();
  act(() => app.device.networkMonitor.setConnected(false));

  await launchApp(app, { component: FileViewer });

  expect(await screen.findByText(pageUri)).toBeOnTheScreen();
});

it('shares an opened original again while offline', async () => {
  const { device } = await renderWithOpenedFiles();
  act(() => device.networkMonitor.setConnected(false));

  await openOriginal();

  expect(Buffer.from(device.files.sharedFiles[1]!.content)).toEqual(ORIGINAL_FILE_CONTENT);
});

it('removes path characters from the shared file name', async () => {
  const { device } = await renderWithOpenedFiles();

  expect(device.files.sharedFiles[0]?.name).toBe('Lipids 12 3 100.pdf');
});

it('leaves no plaintext on the phone', async () => {
  const { device } = await renderWithOpenedFiles();

  expect((await listStoredEntries(device)).join()).not.toMatch(/page image|original file/);
});

it('erases the files of a report that was deleted on another phone', async () => {
  const app = await renderWithOpenedFiles();
  const listReportFiles = () =>
    [...app.device.files.cacheFiles.keys()].filter((path) => path.includes(report.id));
  expect(listReportFiles()).toHaveLength(2);

  app.server.state.reports = [];
  await launchApp(app);
  await advanceTime(1);

  expect(listReportFiles()).toEqual([]);
});
