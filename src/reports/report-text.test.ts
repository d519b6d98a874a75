import { buildReport } from '@test/api/report-builders';

import { BYTES_PER_MEGABYTE, describeReport, formatFileSize } from './report-text';

describe('describeReport', () => {
  it('names the type beside the date', () => {
    expect(describeReport(buildReport({ title: 'Polyclinic' }))).toBe('12 Mar 2026 · Blood test');
  });

  it('omits a type that the title names', () => {
    expect(describeReport(buildReport({ title: 'Annual blood test' }))).toBe('12 Mar 2026');
  });

  it('labels the upload date of an undated report', () => {
    const report = buildReport({ reportDate: null, createdAt: '2026-03-14T12:00:00' });
    expect(describeReport(report)).toBe('Added 14 Mar 2026');
  });
});

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [48_000, '47 KB'],
    [20 * BYTES_PER_MEGABYTE, '20 MB'],
    [20 * BYTES_PER_MEGABYTE + 1, '20.1 MB'],
  ])('rounds %d bytes up to %s', (byteCount, expectedText) => {
    expect(formatFileSize(byteCount)).toBe(expectedText);
  });
});
