import { createSession } from '@test/api/account';
import { buildReport } from '@test/api/report-builders';
import { buildPickedFile } from '@test/fake-files';
import { createTestEnvironment, type TestEnvironment } from '@test/render-app';

import { api } from './client';
import { useConnectivityStore } from './connectivity';
import { setCredentials } from './credentials';
import { uploadReportFile, type ReportFileUpload } from './transfers';

const report = buildReport();
let environment: TestEnvironment;
let onRejected: jest.Mock;

function startUpload(overrides: Partial<ReportFileUpload> = {}) {
  const upload = { reportId: report.id, file: buildPickedFile(), fileIndex: 0, ...overrides };
  return uploadReportFile(environment.device.fileTransfer, upload);
}

beforeEach(async () => {
  environment = await createTestEnvironment({ reports: [report] });
  onRejected = jest.fn();
  setCredentials({ token: createSession(environment.server).token, onRejected });
});

describe('request', () => {
  it('times out at 15 seconds', async () => {
    environment.server.stallRoute('GET /account');
    const onError = jest.fn();
    api.GET('/account').catch(onError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('keeps the session after a server error', async () => {
    environment.server.failRoute('GET /account');

    await expect(api.GET('/account')).rejects.toMatchObject({ code: 'internal_error' });
    expect(onRejected).not.toHaveBeenCalled();
  });

  it('discards a response that arrives after its session has ended', async () => {
    const request = api.GET('/account');
    setCredentials(null);

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('does not end a new session for a 401 to the previous one', async () => {
    environment.server.state.sessionToken = 'new-token';
    const request = api.GET('/account');
    setCredentials({ token: 'new-token', onRejected });

    await expect(request).rejects.toThrow();
    expect(onRejected).not.toHaveBeenCalled();
  });
});

describe('upload', () => {
  it('sends the password and page numbers as form fields', async () => {
    await startUpload({ password: 'secret', pageNumbers: [1, 3] });

    expect(environment.server.listRequests('POST /reports/{id}/files')).toMatchObject([
      { body: { fileIndex: '0', password: 'secret', pageNumbers: '1,3' } },
    ]);
  });

  it('counts its timeout from the latest progress', async () => {
    environment.server.stallRoute('POST /reports/{id}/files');
    const onError = jest.fn();
    startUpload().catch(onError);

    await jest.advanceTimersByTimeAsync(14_000);
    environment.device.fileTransfer.uploadFile.mock.lastCall?.[0].onProgress(0.9);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('does not treat cancellation as an unreachable server', async () => {
    environment.server.stallRoute('POST /reports/{id}/files');
    const abortController = new AbortController();
    const upload = startUpload({ signal: abortController.signal });

    abortController.abort();

    await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
    expect(useConnectivityStore.getState().isServerReachable).toBe(true);
  });

  it('rejects with the details of a refusal', async () => {
    const details = { pageCount: 14 };
    environment.server.failRoute('POST /reports/{id}/files', 422, 'too_many_pages', details);

    await expect(startUpload()).rejects.toMatchObject({ code: 'too_many_pages', pageCount: 14 });
  });
});
