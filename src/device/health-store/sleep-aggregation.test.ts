import { buildInterval } from '@test/fake-health-store';

import type { IntervalSample, ZonedTime } from './health-store';
import { aggregateSleep } from './sleep-aggregation';

const night = buildInterval('2026-03-11T23:00', '2026-03-12T06:30');
const expectedNight = { date: '2026-03-12', asleepMinutes: 450, onsetMinutes: 660 };

function setZone({ start, end }: IntervalSample, zone: Partial<ZonedTime>) {
  return { start: { ...start, ...zone }, end: { ...end, ...zone } };
}

describe('aggregateSleep', () => {
  it('assigns a night that crosses midnight to its wake date', () => {
    expect(aggregateSleep([night])).toEqual([expectedNight]);
  });

  it.each([
    ['2026-03-11T22:30', 630],
    ['2026-03-11T23:59', 719],
    ['2026-03-12T00:00', 720],
    ['2026-03-12T01:15', 795],
  ])('stores an onset of %s as %i minutes after noon', (onset, onsetMinutes) => {
    expect(aggregateSleep([buildInterval(onset, '2026-03-12T07:00')])).toMatchObject([
      { date: '2026-03-12', onsetMinutes },
    ]);
  });

  it('counts the overlap of a ring and a watch once', () => {
    const watchNight = buildInterval('2026-03-11T23:10', '2026-03-12T06:20');

    expect(aggregateSleep([watchNight, night])).toEqual([expectedNight]);
  });

  it('does not add a revised night to its first version', () => {
    const firstVersion = buildInterval('2026-03-11T23:00', '2026-03-12T05:00');

    expect(aggregateSleep([firstVersion, night])).toEqual([expectedNight]);
  });

  it('joins stages across midnight without counting the time awake', () => {
    const stages = [
      buildInterval('2026-03-11T23:00', '2026-03-11T23:50'),
      buildInterval('2026-03-12T00:20', '2026-03-12T06:30'),
    ];

    expect(aggregateSleep(stages)).toEqual([{ ...expectedNight, asleepMinutes: 420 }]);
  });

  it.each([
    ['2026-03-12T03:00', 660],
    ['2026-03-12T03:01', 901],
  ])(
    'starts a new session after more than two hours awake (asleep again at %s)',
    (time, onsetMinutes) => {
      const stages = [
        buildInterval('2026-03-11T23:00', '2026-03-12T01:00'),
        buildInterval(time, '2026-03-12T08:00'),
      ];

      expect(aggregateSleep(stages)).toMatchObject([{ onsetMinutes }]);
    },
  );

  it('adds a nap to the total and keeps the onset of the night', () => {
    const nap = buildInterval('2026-03-12T14:00', '2026-03-12T14:40');

    expect(aggregateSleep([nap, night])).toEqual([{ ...expectedNight, asleepMinutes: 490 }]);
  });

  it('leaves a gap on a date with only a nap', () => {
    expect(aggregateSleep([buildInterval('2026-03-12T14:00', '2026-03-12T16:59')])).toEqual([]);
  });

  it.each([
    ['a short night', '2026-03-12T03:00', '2026-03-12T05:00', 120],
    ['daytime sleep after a night shift', '2026-03-12T09:00', '2026-03-12T12:00', 180],
  ])('does not treat %s as a nap', (_name, start, end, asleepMinutes) => {
    expect(aggregateSleep([buildInterval(start, end)])).toMatchObject([{ asleepMinutes }]);
  });

  it.each([{ timeZone: 'America/Los_Angeles' }, { utcOffsetSeconds: -7 * 3600 }])(
    'keeps the local time of a night spent in %j',
    (zone) => {
      const nightAbroad = buildInterval('2026-03-11T23:00-07:00', '2026-03-12T06:30-07:00');

      expect(aggregateSleep([setZone(nightAbroad, zone)])).toEqual([expectedNight]);
    },
  );

  it('measures elapsed time across a daylight saving change', () => {
    const shortNight = buildInterval('2026-03-28T23:00Z', '2026-03-29T07:00+01:00');

    expect(aggregateSleep([setZone(shortNight, { timeZone: 'Europe/London' })])).toEqual([
      { date: '2026-03-29', asleepMinutes: 420, onsetMinutes: 660 },
    ]);
  });

  it("uses the phone's zone when the recorded one is invalid", () => {
    expect(aggregateSleep([setZone(night, { timeZone: 'Not/AZone' })])).toEqual([expectedNight]);
  });

  it.each([
    ['lasts for days', '2026-03-10T22:00', '2026-03-14T07:00'],
    ['ends before it starts', '2026-03-13T07:00', '2026-03-12T23:00'],
    ['has no valid time', '', ''],
  ])('ignores a sample that %s', (_name, start, end) => {
    expect(aggregateSleep([buildInterval(start, end), night])).toEqual([expectedNight]);
  });
});
