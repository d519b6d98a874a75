import { fireEvent, screen } from '@testing-library/react-native';

import { buildReport } from '@test/api/report-builders';
import { renderApp } from '@test/render-app';
import { disconnectNetwork, getButton, pressButton, pressControl } from '@test/screen-actions';

const bloodTest = buildReport();
const xRay = buildReport({ title: 'Chest X-ray' });

function renderNewShare(reportIds = bloodTest.id) {
  return renderApp({
    url: `/shares/new?reportIds=${reportIds}`,
    state: { reports: [bloodTest, xRay] },
  });
}

it('leaves the original files out by default', async () => {
  const { server } = await renderNewShare();

  await pressButton('Create link');

  expect(server.state.shares).toMatchObject([
    { reportIds: [bloodTest.id], includeOriginals: false },
  ]);
});

it('sends the chosen reports, expiry and originals', async () => {
  const { server } = await renderNewShare();

  await pressButton('Show more reports');
  await pressControl('checkbox', /^Chest X-ray/);
  await pressControl('radio', '30 days');
  fireEvent(screen.getByLabelText('Include original files'), 'valueChange', true);
  await pressButton('Create link');

  expect(server.listRequests('POST /shares')).toMatchObject([
    { body: { reportIds: [bloodTest.id, xRay.id], expiresInDays: 30, includeOriginals: true } },
  ]);
});

it('leads to the new link', async () => {
  await renderNewShare();

  await pressButton('Create link');

  expect(screen.getByText('Your link is ready')).toBeOnTheScreen();
});

it('requires a report that is in the Locker', async () => {
  await renderNewShare(buildReport().id);

  expect(getButton('Create link')).toBeDisabled();
});

it('keeps the selection when creation fails', async () => {
  const { server } = await renderNewShare();
  server.failRoute('POST /shares');

  await pressButton('Create link');

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByRole('checkbox', { name: /^Blood test/ })).toBeChecked();
});

it('is disabled while offline', async () => {
  const { device } = await renderNewShare();

  await disconnectNetwork(device);

  expect(getButton('Create link')).toBeDisabled();
});

it('says when there is nothing to share', async () => {
  await renderApp({ url: '/shares/new' });

  expect(screen.getByText('No reports to share yet')).toBeOnTheScreen();
});
