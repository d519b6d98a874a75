import { screen } from '@testing-library/react-native';

import { selectDate } from '@test/fake-date-picker';
import { buildPickedFile } from '@test/fake-files';
import { renderApp } from '@test/render-app';
import {
  disconnectNetwork,
  fillField,
  getButton,
  pressButton,
  pressControl,
} from '@test/screen-actions';

import { MAX_FILE_BYTES } from './upload-limits';

const UPLOAD_ROUTE = 'POST /reports/{id}/files';

async function pickPdf(file = buildPickedFile()) {
  const app = await renderApp({ url: '/reports/new' });
  app.device.files.temporaryFiles.set(file.uri, new Uint8Array());
  app.device.pickers.pickDocument.mockResolvedValue({ status: 'picked', files: [file] });
  await pressButton('Choose a PDF');
  return app;
}

describe('upload', () => {
  it('leads to the processing report', async () => {
    const { server, getPathname } = await pickPdf();

    await pressButton('Upload report');

    expect(getPathname()).toBe(`/reports/${server.state.reports[0].id}`);
    expect(screen.getByText('Reading your report')).toBeOnTheScreen();
  });

  it('leaves the date to the report by default', async () => {
    const { server } = await pickPdf();

    await pressButton('Upload report');

    expect(server.listRequests('POST /reports')).toMatchObject([{ body: { reportDate: null } }]);
  });

  it('sends the chosen type, date and title', async () => {
    const { server } = await pickPdf();

    await pressControl('radio', 'Radiology');
    await pressButton(/^Report date/);
    selectDate('2025-11-04');
    await fillField('Title (optional)', ' Chest X-ray ');
    await pressButton('Upload report');

    expect(server.state.reports).toMatchObject([
      { type: 'radiology', reportDate: '2025-11-04', title: 'Chest X-ray' },
    ]);
  });

  it('shows the fraction sent', async () => {
    const { server } = await pickPdf();
    server.stallRoute(UPLOAD_ROUTE);

    await pressButton('Upload report');

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('keeps the file and deletes the server’s draft when cancelled', async () => {
    const { server } = await pickPdf();
    server.stallRoute(UPLOAD_ROUTE);
    await pressButton('Upload report');

    await pressButton('Cancel upload');

    expect(screen.getByText('blood-test.pdf')).toBeOnTheScreen();
    expect(server.state.reports).toEqual([]);
  });

  it('replaces the server’s draft when a detail changes after a failure', async () => {
    const { server } = await pickPdf();
    server.failRoute(UPLOAD_ROUTE);
    await pressButton('Upload report');
    server.restoreRoute(UPLOAD_ROUTE);

    await pressControl('radio', 'Screening');
    await pressButton('Try again');

    expect(server.state.reports).toMatchObject([{ type: 'screening', status: 'processing' }]);
  });

  it('deletes the picked file from the phone afterwards', async () => {
    const { device } = await pickPdf();

    await pressButton('Upload report');

    expect(device.files.temporaryFiles.size).toBe(0);
  });

  it('asks before leaving with a picked file', async () => {
    await pickPdf();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    const { device } = await pickPdf();

    await disconnectNetwork(device);

    expect(getButton('Upload report')).toBeDisabled();
  });
});

describe('size limit', () => {
  it('accepts a file at the limit', async () => {
    await pickPdf(buildPickedFile({ byteCount: MAX_FILE_BYTES }));

    expect(getButton('Upload report')).toBeEnabled();
  });

  it('refuses a larger file with its size', async () => {
    await pickPdf(buildPickedFile({ byteCount: MAX_FILE_BYTES + 1 }));

    expect(screen.getByRole('alert')).toHaveTextContent(/20\.1 MB, and the limit is 20 MB/);
    expect(screen.queryByRole('button', { name: 'Upload report' })).not.toBeOnTheScreen();
  });
});

describe('locked or long PDF', () => {
  async function uploadRefusedPdf(code: 'password_required' | 'too_many_pages') {
    const { server } = await pickPdf();
    server.failRoute(UPLOAD_ROUTE, 422, code, { pageCount: 12 });
    await pressButton('Upload report');
    server.restoreRoute(UPLOAD_ROUTE);
    return server;
  }

  async function enterPassword() {
    await fillField('PDF password', 'secret');
    await pressButton('Unlock');
  }

  it('asks again after a wrong password', async () => {
    const server = await uploadRefusedPdf('password_required');
    server.failRoute(UPLOAD_ROUTE, 422, 'password_incorrect');

    await enterPassword();

    expect(screen.getByRole('alert')).toHaveTextContent(/That password didn’t open the PDF/);
  });

  it('sends the chosen pages in ascending order', async () => {
    const server = await uploadRefusedPdf('too_many_pages');

    await pressControl('checkbox', 'Page 11');
    await pressControl('checkbox', 'Page 2');
    await pressButton('Upload 2 pages');

    expect(server.listRequests(UPLOAD_ROUTE).at(-1)?.body).toMatchObject({ pageNumbers: '2,11' });
  });

  it('allows no eleventh page', async () => {
    await uploadRefusedPdf('too_many_pages');

    await pressButton('Select the first 10');

    expect(screen.getByRole('checkbox', { name: 'Page 11' })).toBeDisabled();
  });

  it('keeps the password while the pages are chosen', async () => {
    const server = await uploadRefusedPdf('password_required');
    server.failRoute(UPLOAD_ROUTE, 422, 'too_many_pages', { pageCount: 12 });
    await enterPassword();

    await pressControl('checkbox', 'Page 3');
    await pressButton('Upload 1 page');

    expect(server.listRequests(UPLOAD_ROUTE).at(-1)?.body).toMatchObject({
      password: 'secret',
      pageNumbers: '3',
    });
  });
});
