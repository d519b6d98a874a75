import { createChartPoints } from './series-points';

const points = [
  { date: '2026-03-01', value: 60 },
  { date: '2026-03-02', value: 61 },
  { date: '2026-03-05', value: 59 },
];

it('breaks the line of a daily metric where days are missing', () => {
  const values = createChartPoints({ metric: 'resting_hr', points }).map((point) => point.value);
  expect(values).toEqual([60, 61, null, 59]);
});

it('joins lab readings however far apart they are', () => {
  expect(createChartPoints({ points }).map((point) => point.value)).toEqual([60, 61, 59]);
});
