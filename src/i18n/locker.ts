import { formatCount } from './plural';

export const locker = {
  title: 'Locker',
  subtitle: (count: number): string => `${formatCount(count, 'report')}, encrypted and private`,
  search: 'Search by title',
  typeFilter: 'Filter by type',
  allTypes: 'All',
  undated: 'No date yet',
  reportCount: (count: number): string => formatCount(count, 'report'),
  statuses: { processing: 'Reading…', failed: 'Couldn’t be read', undated: 'Needs a date' },
  share: 'Share',
  selection: {
    title: 'Share reports',
    subtitle: 'Choose the ones to put in a link.',
    cancel: 'Cancel sharing',
    selectAll: 'Select all',
    existingLinks: 'See your shared links',
    submit: (count: number): string =>
      count === 0 ? 'Choose reports to share' : `Share ${formatCount(count, 'report')}`,
  },
  empty: {
    title: 'Your Locker is empty',
    message: 'Keep every report in one private place, ready for your next appointment.',
  },
  noMatches: {
    title: 'No matching reports',
    message: 'Try another title, or look in all types.',
  },
  showAll: 'Show all',
} as const;
