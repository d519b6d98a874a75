import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import type { TrendDetail } from '@/api/schema';
import { buildTrendDetail, buildTrendReading } from '@test/api/trends';
import { advanceTime, renderApp } from '@test/render-app';

const URL = '/biomarkers/ldl_cholesterol';

const olderReading = buildTrendReading({
  date: '2024-03-12',
  value: 2.59,
  printedQuantity: '100 mg/dL',
  isConverted: true,
  refHigh: 2.6,
});
const latestReading = buildTrendReading({ date: '2026-03-12', refHigh: 3.4 });

async function renderBiomarker(overrides: Partial<TrendDetail> = {}) {
  const detail = buildTrendDetail({ readings: [olderReading, latestReading], ...overrides });
  const app = await renderApp({ url: URL, state: { trendDetails: { ldl_cholesterol: detail } } });
  await screen.findByText(detail.sentence);
  return app;
}

it('shows a converted reading as it was printed', async () => {
  await renderBiomarker();

  expect(screen.getByText('Printed as 100 mg/dL')).toBeOnTheScreen();
});

it('shades the range of the selected reading', async () => {
  await renderBiomarker();
  fireEvent(screen.getByLabelText(/2 readings/), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  const chart = screen.UNSAFE_getByType(LineChart);
  expect(chart.props.referenceBands).toMatchObject([{ y2: 3.4 }]);

  fireEvent(chart, 'select', 0);

  expect(chart.props.referenceBands).toMatchObject([{ y2: 2.6 }]);
});

it('opens a reading at its report row', async () => {
  const { getPathname } = await renderBiomarker();

  fireEvent.press(screen.getByLabelText(/^12 Mar 2024,/));
  await advanceTime(1);

  expect(getPathname()).toMatch(
    new RegExp(`^/reports/${olderReading.reportId}.*rowId=${olderReading.rowId}`),
  );
});

it('marks an edited reading', async () => {
  await renderBiomarker({ readings: [{ ...olderReading, editedByUser: true }, latestReading] });

  expect(screen.getByLabelText(/^12 Mar 2024,/)).toHaveTextContent(/Edited/);
});

it.each([
  ['needs_review', 'Waiting for you to confirm it'],
  ['unknown_unit', 'Its unit isn’t recognised'],
] as const)('explains a reading excluded for %s', async (reason, expectedText) => {
  await renderBiomarker({
    trend: undefined,
    readings: [],
    excludedReadings: [{ ...olderReading, reason }],
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('asks the assistant about the trend', async () => {
  const { server } = await renderBiomarker();
  server.stallRoute('POST /chat');

  fireEvent.press(screen.getByRole('button', { name: 'Ask about this' }));

  await waitFor(() =>
    expect(server.listRequests('POST /chat')).toMatchObject([
      { body: { text: 'How has my LDL cholesterol changed?' } },
    ]),
  );
});

it('links the explanation to its source', async () => {
  await renderBiomarker();

  expect(
    screen.getByRole('link', { name: 'Source: Cholesterol Levels, MedlinePlus' }),
  ).toBeOnTheScreen();
});

it('says when no report includes the biomarker', async () => {
  await renderApp({ url: URL });

  expect(await screen.findByText('No results for this test')).toBeOnTheScreen();
});
