import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { HttpError } from '@test/api/route';
import { buildPickedFile } from '@test/fake-files';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/screen-actions';

const UPLOAD_ROUTE = 'POST /reports/{id}/files';

function buildPickResult(names: string[]) {
  const files = names.map((name) => buildPickedFile({ name, mimeType: 'image/jpeg' }));
  return { status: 'picked', files } as const;
}

async function pickPhotos(...names: string[]) {
  const app = await renderApp({ url: '/reports/new' });
  app.device.pickers.pickPhotos.mockResolvedValueOnce(buildPickResult(names));
  await pressButton('Choose photos');
  const listSentNames = () =>
    app.device.fileTransfer.uploadFile.mock.calls.map(([{ file }]) => file.name);
  return { ...app, listSentNames };
}

it('uploads the pages in their new order', async () => {
  const { listSentNames } = await pickPhotos('a', 'b', 'c');

  await pressButton('Page 3');
  await pressButton('Move earlier');
  await pressButton('Upload report');

  expect(listSentNames()).toEqual(['a', 'c', 'b']);
});

it('replaces a retaken page at its index', async () => {
  const { device, listSentNames } = await pickPhotos('a', 'b');
  device.pickers.takePhoto.mockResolvedValue(buildPickResult(['retaken']));

  await pressButton('Page 1');
  await pressButton('Retake');
  await pressButton('Upload report');

  expect(listSentNames()).toEqual(['retaken', 'b']);
});

it('keeps a page whose retake is cancelled', async () => {
  const { device, listSentNames } = await pickPhotos('a');
  device.pickers.takePhoto.mockResolvedValue({ status: 'cancelled' });

  await pressButton('Page 1');
  await pressButton('Retake');
  await pressButton('Upload report');

  expect(listSentNames()).toEqual(['a']);
});

it('leaves out a removed page', async () => {
  const { listSentNames } = await pickPhotos('a', 'b');

  await pressButton('Page 1');
  await pressButton('Remove');
  await pressButton('Upload report');

  expect(listSentNames()).toEqual(['b']);
});

it('limits the library to the pages that remain', async () => {
  const { device } = await pickPhotos('a', 'b', 'c');

  await pressButton('Add page');
  await pressButton('Choose photos');

  expect(device.pickers.pickPhotos).toHaveBeenLastCalledWith(7);
});

it('offers no eleventh page', async () => {
  await pickPhotos(...'abcdefghij');

  expect(screen.getByText('Pages · 10 of 10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add page' })).not.toBeOnTheScreen();
});

it('resumes a failed upload at the page that failed', async () => {
  const { server, listSentNames } = await pickPhotos('a', 'b');
  server.overrideRoute(UPLOAD_ROUTE, ({ state, body }) => {
    if (body.fileIndex === '1') throw new HttpError(500, 'internal_error');
    return state.reports[0];
  });
  await pressButton('Upload report');
  server.restoreRoute(UPLOAD_ROUTE);

  await pressButton('Try again');

  expect(listSentNames()).toEqual(['a', 'b', 'b']);
  expect(server.state.reports).toMatchObject([{ status: 'processing' }]);
});

it('links to Settings when camera access is refused', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { device } = await renderApp({ url: '/reports/new' });
  device.pickers.takePhoto.mockResolvedValue({ status: 'denied' });

  await pressButton('Take photos');
  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

it('reports a photo that the phone cannot open', async () => {
  const { device } = await renderApp({ url: '/reports/new' });
  device.pickers.pickPhotos.mockRejectedValue(new Error('decoding failed'));

  await pressButton('Choose photos');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be opened/);
});
