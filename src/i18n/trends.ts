import { formatCount } from './plural';

export const trends = {
  title: 'Trends',
  subtitle: (count: number): string => `${formatCount(count, 'biomarker')} from your reports`,
  search: 'Search biomarkers',
  panelFilter: 'Filter by panel',
  allPanels: 'All',
  labels: { attention: 'Worth attention', improving: 'Improving', stable: 'Stable' },
  tooFewReports: 'Need 3 reports',
  sameDate: 'Need another date',
  earlySign: 'Early sign',
  change: (difference: string, date: string): string => `${difference} since ${date}`,
  referenceRange: 'Reference range',
  noChange: 'No change',
  chartSummary: {
    point: (quantity: string, date: string): string => `${quantity} on ${date}`,
    single: (name: string, point: string): string => `${name}: ${point}`,
    series: (name: string, count: number, first: string, last: string): string =>
      `${name}: ${count} readings, from ${first} to ${last}`,
  },
  empty: {
    title: 'No trends yet',
    message:
      'Add a blood test or screening to start tracking. With three reports, you’ll see which way each result is heading.',
  },
  noMatches: {
    title: 'No matching biomarkers',
    message: 'Try another name, or look in all panels.',
    action: 'Show all',
  },
  detail: {
    fallbackTitle: 'Biomarker',
    latest: (date: string): string => `Latest · ${date}`,
    ranges: {
      report: (range: string): string => `Lab’s range: ${range}`,
      catalogue: (range: string): string => `Terang’s default range: ${range}`,
      none: 'No reference range',
    },
    printedAs: (quantity: string): string => `Printed as ${quantity}`,
    edited: 'Edited',
    noDate: 'No date',
    selectedRange: 'Reference range for the reading below',
    since: (date: string): string => `since ${date}`,
    question: (name: string): string => `How has my ${name} changed?`,
    readingsTitle: 'Readings',
    showAllReadings: (count: number): string => `Show all ${count} readings`,
    excludedTitle: 'Left out of this trend',
    exclusionReasons: {
      needs_review: 'Waiting for you to confirm it',
      unknown_unit: 'Its unit isn’t recognised',
      no_date: 'Its report has no date yet',
      not_numeric: 'Not an exact number',
    },
    aboutTitle: 'About this test',
    measures: 'What it measures',
    meaning: 'What your latest result means',
    influences: 'What can sway it',
    notFound: {
      title: 'No results for this test',
      message: 'None of your reports includes it. It will appear here when one does.',
    },
  },
} as const;
