import { formatMetricDate, splitDisplayValue } from './metric-text';

describe('splitDisplayValue', () => {
  it.each([
    [
      '7 h 5 min',
      '',
      [
        { figure: '7', unit: 'h' },
        { figure: '5', unit: 'min' },
      ],
    ],
    ['10:30 pm', '', [{ figure: '10:30', unit: 'pm' }]],
    ['8,200', 'steps', [{ figure: '8,200', unit: 'steps' }]],
  ])('splits "%s %s"', (displayValue, displayUnit, expectedParts) => {
    expect(splitDisplayValue(displayValue, displayUnit)).toEqual(expectedParts);
  });
});

describe('formatMetricDate', () => {
  it.each([
    ['sleep_minutes', '2026-03-31', 'Today'],
    ['steps', '2026-03-31', 'Today so far'],
    ['steps', '2026-03-30', 'Yesterday'],
    ['steps', '2026-03-29', 'Sunday, 29 March'],
  ] as const)('labels %s on %s as "%s"', (metric, date, expectedLabel) => {
    jest.useFakeTimers({ now: new Date('2026-03-31T15:20') });

    expect(formatMetricDate(metric, date)).toBe(expectedLabel);
  });
});
