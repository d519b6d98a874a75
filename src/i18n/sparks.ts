import { formatCount } from './plural';

export const sparks = {
  title: 'Sparks',
  subtitle: 'What stands out in your records',
  kinds: { strength: 'Strength', attention: 'Worth attention', trend: 'Trend', pattern: 'Pattern' },
  asOf: (date: string): string => `As of ${date}`,
  dismiss: 'Dismiss',
  dismissed: 'Spark dismissed',
  seeEvidence: 'See evidence',
  evidenceTitle: 'From your records',
  associationNote:
    'This is an association in your own data. It doesn’t show that one thing causes the other.',
  showMore: (count: number): string => `Show ${formatCount(count, 'more Spark')}`,
  showFewer: 'Show fewer',
  dayCount: (count: number): string => formatCount(count, 'day'),
  average: (name: string): string => `${name}, on average`,
  citationStates: {
    edited: (label: string): string => `${label} (since edited)`,
    deleted: (label: string): string => `${label} (since deleted)`,
  },
  citationDeleted: 'That record has since been deleted.',
  empty: {
    title: 'Nothing new for now',
    body: 'Sparks point out strengths, changes and patterns as you add reports and wearable data.',
  },
} as const;
