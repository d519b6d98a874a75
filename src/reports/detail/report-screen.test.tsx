import { screen } from '@testing-library/react-native';

import { buildReport, buildResultRow, buildSource } from '@test/api/report-builders';
import { advanceTime, launchApp, renderApp } from '@test/render-app';
import { renderReport } from '@test/render-report';
import { disconnectNetwork, fillField, getButton, pressButton } from '@test/screen-actions';

describe('status', () => {
  it('shows the summary of a ready report', async () => {
    await renderReport({ summary: 'One result stands out.' });

    expect(screen.getByText('One result stands out.')).toBeOnTheScreen();
  });

  it('shows the results within three seconds of processing ending', async () => {
    const { report } = await renderReport({ status: 'processing' });
    expect(screen.getByText('Reading your report')).toBeOnTheScreen();

    Object.assign(report, { status: 'ready', rows: [buildResultRow()] });
    await advanceTime(3_000);

    expect(getButton(/^LDL cholesterol,/)).toBeOnTheScreen();
  });

  it('does not poll a report that is ready', async () => {
    const { server } = await renderReport();

    await advanceTime(9_000);

    expect(server.listRequests('GET /reports/{id}')).toHaveLength(1);
  });

  it('advises how to retake an unreadable photo', async () => {
    await renderReport({ status: 'failed', errorCode: 'unreadable_photo' });

    expect(screen.getByText(/Take it again with the page flat/)).toBeOnTheScreen();
  });

  it('advises a clearer copy of a page with small text', async () => {
    await renderReport({ isRetakeAdvised: true });

    expect(getButton('Add a clearer copy')).toBeOnTheScreen();
  });

  it('processes a failed report again on retry', async () => {
    await renderReport({ status: 'failed', errorCode: 'processing_failed' });

    await pressButton('Try again');

    expect(screen.getByText('Reading your report')).toBeOnTheScreen();
  });

  it('offers only deletion for a damaged report', async () => {
    await renderReport({ status: 'failed', errorCode: 'damaged_record' });

    const buttonLabels = screen
      .getAllByRole('button')
      .map((button) => button.props.accessibilityLabel);
    expect(buttonLabels).toEqual(['Back', 'Delete report']);
  });

  it('says that a missing report was deleted', async () => {
    await renderApp({ url: `/reports/${buildReport().id}` });

    expect(screen.getByText('This report is no longer here')).toBeOnTheScreen();
  });
});

describe('narrative', () => {
  const narrative = {
    impressions: [{ text: 'Mild fatty liver.', pageNumber: 1 }],
    followUps: [{ text: 'Repeat in 12 months.', pageNumber: 1 }],
    terms: [
      {
        term: 'Lesion',
        definition: 'An area that looks different.',
        isNegated: true,
        source: buildSource(),
      },
    ],
  };

  it('quotes the impression and the follow-up advice', async () => {
    await renderReport({ narrative });

    expect(screen.getByText('“Mild fatty liver.”')).toBeOnTheScreen();
    expect(screen.getByText('“Repeat in 12 months.”')).toBeOnTheScreen();
  });

  it('marks a term that the report negates', async () => {
    await renderReport({ narrative });

    expect(screen.getByText('Report says not found')).toBeOnTheScreen();
  });
});

describe('menu', () => {
  async function typeTitle(title: string) {
    await pressButton('Report options');
    await pressButton('Rename or edit');
    await fillField('Title', title);
  }

  async function renameReport(title: string) {
    await typeTitle(title);
    await pressButton('Save');
  }

  async function deleteReport() {
    await pressButton('Report options');
    await pressButton('Delete report');
    await pressButton('Delete');
  }

  it('renames the report', async () => {
    await renderReport();

    await renameReport('Polyclinic visit');

    expect(screen.getByRole('heading', { name: 'Polyclinic visit' })).toBeOnTheScreen();
  });

  it('refuses a blank title', async () => {
    await renderReport();

    await renameReport('  ');

    expect(screen.getByRole('alert')).toHaveTextContent('Give this report a title.');
  });

  it('keeps an unanswered date suggestion after a rename', async () => {
    await renderReport({ dateSuggestion: { date: '2026-12-03', reason: 'day_month_swapped' } });

    await renameReport('Polyclinic visit');

    expect(screen.getByText('Is the date right?')).toBeOnTheScreen();
  });

  it('keeps a typed title when processing sets the date', async () => {
    const { report } = await renderReport({ status: 'processing', reportDate: null });
    await typeTitle('Polyclinic visit');

    Object.assign(report, { status: 'ready', reportDate: '2026-03-12' });
    await advanceTime(3_000);

    expect(getButton('Report date, 12 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Polyclinic visit');
  });

  it('deletes the report and leaves its screen', async () => {
    const { server } = await renderReport();

    await deleteReport();

    expect(server.state.reports).toEqual([]);
    expect(screen).toHavePathname('/');
  });

  it('erases the cached pages of a deleted report', async () => {
    const { device, report } = await renderReport();
    const listCachePaths = () => [...device.files.cacheFiles.keys()].join();
    expect(listCachePaths()).toContain(report.id);

    await deleteReport();

    expect(listCachePaths()).not.toContain(report.id);
  });

  it('keeps the dialog open when deletion fails', async () => {
    const { server } = await renderReport();
    server.failRoute('DELETE /reports/{id}');

    await deleteReport();

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(getButton('Delete')).toBeEnabled();
  });
});

describe('offline', () => {
  it('shows an opened report after a cold start', async () => {
    const app = await renderReport({ rows: [buildResultRow()] });
    await disconnectNetwork(app.device);

    await launchApp(app, { url: `/reports/${app.report.id}` });

    expect(getButton(/^LDL cholesterol, 2.4 mmol\/L/)).toBeOnTheScreen();
  });

  it('disables every write', async () => {
    const { device } = await renderReport({ rows: [buildResultRow({ needsReview: true })] });

    await disconnectNetwork(device);

    for (const name of [
      /^Share/,
      'Report options',
      /^It’s right/,
      /^Correct it/,
      /^Add a result/,
    ]) {
      expect(getButton(name)).toBeDisabled();
    }
  });
});
