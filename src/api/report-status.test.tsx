import { act, screen } from '@testing-library/react-native';

import { buildReport } from '@test/api/report-builders';
import { buildSpark } from '@test/api/sparks';
import { FakeWebSocket } from '@test/fake-web-socket';
import { advanceTime, renderApp } from '@test/render-app';

const spark = buildSpark();

async function renderAndFinishProcessing() {
  const report = buildReport({ status: 'processing' });
  const app = await renderApp({ state: { reports: [report] } });
  report.status = 'ready';
  app.server.state.sparks = [spark];
  return { ...app, report };
}

it('refreshes derived data when polling finds that a report is ready', async () => {
  await renderAndFinishProcessing();

  await advanceTime(3_000);

  expect(await screen.findByText(spark.title)).toBeOnTheScreen();
});

it('refreshes before the next poll when an event arrives', async () => {
  const { report } = await renderAndFinishProcessing();

  act(() => FakeWebSocket.openSockets[0]?.receiveEvent({ reportId: report.id, status: 'ready' }));

  expect(await screen.findByText(spark.title)).toBeOnTheScreen();
});

it('does not poll while no report is processing', async () => {
  const { server } = await renderApp({ state: { reports: [buildReport()] } });

  await advanceTime(10_000);

  expect(server.listRequests('GET /reports')).toHaveLength(1);
});

it('sends the session token in the first message, not in the URL', async () => {
  const { server } = await renderApp();

  const [socket] = FakeWebSocket.openSockets;
  expect(socket?.url).toBe('wss://api.terang.example/events');
  expect(socket?.send).toHaveBeenCalledWith(JSON.stringify({ token: server.state.sessionToken }));
});

it('reconnects after the server closes the socket', async () => {
  await renderApp();

  FakeWebSocket.openSockets[0]?.close();
  await advanceTime(2_000);

  expect(FakeWebSocket.openSockets).toHaveLength(1);
});
