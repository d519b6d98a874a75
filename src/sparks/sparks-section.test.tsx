import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Spark } from '@/api/schema';
import { buildReport } from '@test/api/report-builders';
import { buildSpark } from '@test/api/sparks';
import { advanceTime, renderApp } from '@test/render-app';

async function renderSparks(...overrides: Partial<Spark>[]) {
  const sparks = overrides.map((spark, index) =>
    buildSpark({ title: `Spark ${index + 1}`, ...spark }),
  );
  const app = await renderApp({ state: { reports: [buildReport()], sparks } });
  await screen.findByText('Sparks');
  return app;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(1);
}

describe('feed', () => {
  it('collapses all but the top five', async () => {
    await renderSparks(...Array(7).fill({}));
    expect(screen.getAllByText(/^Spark \d/)).toHaveLength(5);

    await pressButton('Show 2 more Sparks');

    expect(screen.getAllByText(/^Spark \d/)).toHaveLength(7);
  });

  it('offers no expansion for exactly five', async () => {
    await renderSparks(...Array(5).fill({}));

    expect(screen.queryByText(/more Spark/)).toBeNull();
  });

  it('dates each Spark by its evidence', async () => {
    await renderSparks({ evidenceDate: '2021-05-03' });

    expect(screen.getByText('As of 3 May 2021')).toBeOnTheScreen();
  });

  it('says when there are no Sparks', async () => {
    await renderSparks();

    expect(screen.getByText('Nothing new for now')).toBeOnTheScreen();
  });

  it('shows the day count of both groups of a pattern', async () => {
    const groups = [
      { label: 'Asleep by 23:00', average: 56, displayAverage: '56', dayCount: 31 },
      { label: 'Other nights', average: 62, displayAverage: '62', dayCount: 54 },
    ];

    await renderSparks({
      kind: 'pattern',
      comparison: { metric: 'resting_hr', name: 'Resting heart rate', displayUnit: 'bpm', groups },
    });

    expect(screen.getByText('31 days')).toBeOnTheScreen();
    expect(screen.getByText('54 days')).toBeOnTheScreen();
  });

  it('asks the question of a Spark', async () => {
    const { server } = await renderSparks({ question: 'Is my LDL high?' });
    server.stallRoute('POST /chat');

    await pressButton('Ask about this: Spark 1');

    await waitFor(() =>
      expect(server.listRequests('POST /chat')).toMatchObject([
        { body: { text: 'Is my LDL high?' } },
      ]),
    );
  });

  it('lists the values of a biomarker under one heading', async () => {
    await renderSparks({
      evidence: [
        { kind: 'data', ref: 'row:2', label: 'ALT · 12 Mar 2026', printedQuantity: '61 U/L' },
        { kind: 'data', ref: 'row:1', label: 'ALT · 12 Mar 2025', printedQuantity: '38 U/L' },
      ],
    });

    await pressButton('See evidence: Spark 1');

    expect(screen.getAllByText(/ALT/)).toHaveLength(1);
    expect(screen.getByRole('button', { name: /12 Mar 2025/ })).toHaveTextContent(/38 U\/L/);
  });

  it('opens the row behind a piece of evidence', async () => {
    const { getPathname } = await renderSparks({
      evidence: [{ kind: 'data', ref: 'row:row-1', reportId: 'report-1', label: 'LDL' }],
    });
    await pressButton('See evidence: Spark 1');

    await pressButton('LDL');

    await waitFor(() => expect(getPathname()).toBe('/reports/report-1?rowId=row-1'));
  });
});

describe('dismissal', () => {
  it('hides a Spark before the server answers', async () => {
    const { server } = await renderSparks({});
    server.stallRoute('PATCH /sparks/{id}');

    await pressButton('Dismiss: Spark 1');

    expect(screen.queryByText('Spark 1')).toBeNull();
  });

  it('stores the dismissal', async () => {
    const { server } = await renderSparks({});

    await pressButton('Dismiss: Spark 1');

    expect(server.state.sparks[0].dismissed).toBe(true);
  });

  it('restores a Spark on undo', async () => {
    await renderSparks({});
    await pressButton('Dismiss: Spark 1');

    await pressButton('Undo');

    expect(await screen.findByText('Spark 1')).toBeOnTheScreen();
  });

  it('restores a Spark and shows the error when the request fails', async () => {
    const { server } = await renderSparks({});
    server.failRoute('PATCH /sparks/{id}');
    server.failRoute('GET /sparks');

    await pressButton('Dismiss: Spark 1');

    expect(screen.getByText('Spark 1')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/went wrong/);
  });

  it('is disabled while offline', async () => {
    const { device } = await renderSparks({});

    act(() => device.networkMonitor.setConnected(false));

    expect(screen.getByRole('button', { name: 'Dismiss: Spark 1' })).toBeDisabled();
  });
});
