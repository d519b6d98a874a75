import { screen } from '@testing-library/react-native';

import { ORIGINAL_FILE_CONTENT } from '@test/api/reports';
import { renderReport } from '@test/render-report';
import { disconnectNetwork, getButton, pressButton } from '@test/screen-actions';

describe('page viewer', () => {
  it('opens at the pressed thumbnail', async () => {
    await renderReport({ pageCount: 3 });

    await pressButton('Page 2');

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  it('steps forward until the last page', async () => {
    await renderReport({ pageCount: 2 });
    await pressButton('Page 1');

    await pressButton('Next page');

    expect(screen.getByRole('img', { name: 'Page 2' })).toBeOnTheScreen();
    expect(getButton('Next page')).toBeDisabled();
  });

  it('says that a page never opened is unavailable offline', async () => {
    const { device } = await renderReport();
    await disconnectNetwork(device);

    await pressButton('Page 1');

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  });
});

describe('original file', () => {
  it('opens in the share sheet under the report’s title', async () => {
    const { device } = await renderReport();

    await pressButton('Open file');

    expect(device.files.sharedFiles).toMatchObject([
      { name: 'Blood test.pdf', content: new Uint8Array(ORIGINAL_FILE_CONTENT) },
    ]);
  });

  it('asks which photo to open when there are several', async () => {
    const files = ['first', 'second'].map((key) => ({
      key,
      contentType: 'image/jpeg',
      byteCount: 1,
    }));
    const { server } = await renderReport({ files, pageCount: 2 });

    await pressButton('Open file');
    await pressButton('Photo 2');

    expect(server.listRequests('GET /files/{key}')).toMatchObject([{ params: { key: 'second' } }]);
  });

  it('reports a failed download', async () => {
    const { server } = await renderReport();
    server.failRoute('GET /files/{key}');

    await pressButton('Open file');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });
});
