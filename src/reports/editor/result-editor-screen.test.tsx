import { screen } from '@testing-library/react-native';

import type { ResultRow } from '@/api/schema';
import { buildBiomarker, buildReport, buildResultRow } from '@test/api/report-builders';
import { renderApp } from '@test/render-app';
import {
  disconnectNetwork,
  fillField,
  getButton,
  pressButton,
  pressControl,
} from '@test/screen-actions';

const UPDATE_ROUTE = 'PATCH /reports/{id}/rows/{rowId}';
const CREATE_ROUTE = 'POST /reports/{id}/rows';

/** Edits a row with `overrides`, or adds a row if they are null. */
async function renderEditor(overrides: Partial<ResultRow> | null = {}) {
  const row = overrides && buildResultRow(overrides);
  const report = buildReport({ rows: row ? [row] : [] });
  const app = await renderApp({
    url: `/reports/${report.id}/result${row ? `?rowId=${row.id}` : ''}`,
    state: { reports: [report], biomarkers: [buildBiomarker()] },
  });
  const listSentBodies = () =>
    app.server.listRequests(row ? UPDATE_ROUTE : CREATE_ROUTE).map(({ body }) => body);
  return { ...app, report, listSentBodies };
}

async function chooseLdl() {
  await pressButton('Test, Choose a test');
  await pressControl('radio', 'LDL cholesterol');
}

describe('editing a result', () => {
  it('saves a number with its typed precision', async () => {
    const { listSentBodies } = await renderEditor();

    await fillField('Result', '3,10');
    await pressButton('Save');

    expect(listSentBodies()).toMatchObject([{ value: 3.1, valueDecimals: 2 }]);
  });

  it('saves a changed unit and range', async () => {
    const { listSentBodies } = await renderEditor({ refLow: 1 });

    await pressControl('radio', 'mg/dL');
    await fillField('Range from', '');
    await fillField('Range to', '130');
    await pressButton('Save');

    expect(listSentBodies()).toMatchObject([{ unit: 'mg/dL', refLow: null, refHigh: 130 }]);
  });

  it('asks which number an ambiguous comma means', async () => {
    const { listSentBodies } = await renderEditor();

    await fillField('Result', '1,250');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/could mean 1250 or 1\.250/);
    expect(listSentBodies()).toEqual([]);
  });

  it('keeps an untouched value that is displayed with digit grouping', async () => {
    const { listSentBodies } = await renderEditor({ value: 250_000, displayValue: '250,000' });

    await pressButton('Save');

    expect(listSentBodies()).toMatchObject([{ value: 250_000 }]);
  });

  it('does not save our default range as the lab’s', async () => {
    const { listSentBodies } = await renderEditor({ rangeSource: 'catalogue' });

    await pressButton('Save');

    expect(listSentBodies()).toMatchObject([{ refLow: null, refHigh: null }]);
  });

  it('refuses a range that ends below its start', async () => {
    await renderEditor();

    await fillField('Range from', '5');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/above the start of the range/);
  });

  it('keeps the typed value when the server refuses it', async () => {
    const { server } = await renderEditor();
    server.failRoute(UPDATE_ROUTE, 422, 'invalid_value');

    await fillField('Result', '240');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check the value and its unit/);
    expect(screen.getByLabelText('Result')).toHaveDisplayValue('240');
  });

  it('maps a line that was not interpreted, in its printed unit', async () => {
    const { listSentBodies } = await renderEditor({
      biomarkerCode: null,
      unit: 'mg/dl',
      displayUnit: 'mg/dL',
    });

    await chooseLdl();
    await pressButton('Save');

    expect(listSentBodies()).toMatchObject([{ biomarkerCode: 'ldl_cholesterol', unit: 'mg/dl' }]);
  });

  it('removes the row after confirmation', async () => {
    const { report } = await renderEditor();

    await pressButton('Remove this result');
    await pressButton('Remove');

    expect(report.rows).toEqual([]);
  });

  it('asks before discarding a change', async () => {
    await renderEditor();

    await fillField('Result', '3');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables saving while offline', async () => {
    const { device } = await renderEditor();

    await disconnectNetwork(device);

    expect(getButton('Save')).toBeDisabled();
  });
});

describe('adding a result', () => {
  async function fillLdlResult() {
    await chooseLdl();
    await fillField('Result', '112');
  }

  it('requires a test', async () => {
    await renderEditor(null);

    await fillField('Result', '112');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose the test/);
  });

  it('assumes no unit for a test that has several', async () => {
    await renderEditor(null);

    await fillLdlResult();
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose the unit/);
  });

  it('adds the row to the report', async () => {
    const { report } = await renderEditor(null);

    await fillLdlResult();
    await pressControl('radio', 'mg/dL');
    await pressButton('Save');

    expect(report.rows).toMatchObject([
      { biomarkerCode: 'ldl_cholesterol', value: 112, unit: 'mg/dL' },
    ]);
  });

  it('repeats the request id when a save is retried', async () => {
    const { server, listSentBodies } = await renderEditor(null);
    server.failRoute(CREATE_ROUTE);
    await fillLdlResult();
    await pressControl('radio', 'mg/dL');

    await pressButton('Save');
    await pressButton('Save');

    const [firstBody, secondBody] = listSentBodies();
    expect(firstBody).toHaveProperty('requestId');
    expect(secondBody).toEqual(firstBody);
  });
});
