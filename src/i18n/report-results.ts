import { formatCount } from './plural';

const editor = {
  editTitle: 'Edit result',
  addTitle: 'Add a result',
  subtitle: 'Enter it exactly as it’s printed on your report.',
  biomarker: 'Test',
  chooseBiomarker: 'Choose a test',
  searchBiomarkers: 'Search tests',
  noBiomarkers: 'No test matches that. Try another name or its abbreviation.',
  biomarkerCount: (count: number): string => formatCount(count, 'test'),
  someBiomarkers: (count: number, total: number): string =>
    `Showing ${count} of ${total} tests. Search to find the others.`,
  noBiomarker: { label: 'None of these', description: 'Leave this line not interpreted' },
  result: 'Result',
  resultPlaceholder: 'For example, 5.4, <0.1 or Negative',
  unit: 'Unit',
  noUnit: 'No unit',
  unknownUnit: 'This isn’t a usual unit for this test, so it may get no flag or trend.',
  refLow: 'Range from',
  refHigh: 'Range to',
  noBound: 'None',
  rangeHint:
    'Leave one blank for a range such as “below 5.2”. Leave both blank to use Terang’s default range, where there is one.',
  errors: {
    missingBiomarker: 'Choose the test that this result is for.',
    invertedRange: 'This must be above the start of the range.',
    implausibleValue: 'That isn’t a possible result for this test. Check the value and its unit.',
    missingValue: 'Enter the result.',
    missingUnit: 'Choose the unit printed on your report.',
    invalidNumber: 'Enter a number, such as 5.4.',
    ambiguousNumber: (whole: string, decimal: string): string =>
      `The comma could mean ${whole} or ${decimal}. Type the one you mean.`,
  },
  saved: 'Result saved',
  remove: 'Remove this result',
  removal: {
    title: 'Remove this result?',
    message: 'It leaves this report and your trends. The original file doesn’t change.',
    confirm: 'Remove',
    done: 'Result removed',
  },
  notFound: {
    title: 'This result is no longer here',
    message: 'It has been removed from the report.',
  },
} as const;

export const results = {
  edited: 'Edited',
  highlighted: (label: string): string => `${label}, highlighted`,
  flaggedByLab: 'Flagged by the lab',
  worthAttention: 'Worth attention',
  unconfirmed: 'Not confirmed',
  notInterpreted: 'Not interpreted',
  readAs: 'We read this as',
  enteredAs: 'You entered',
  addedByMember: 'You added this result yourself.',
  previous: (quantity: string, date: string): string => `Previously ${quantity} on ${date}`,
  reviewReasons: {
    uncertain_reading: 'The print was hard to read here.',
    implausible_value: 'This value is very unusual for this test, so we may have misread it.',
    flag_conflict: 'The lab’s flag doesn’t match the value and range that we read.',
    unusual_range: 'The range that we read is unusual for this test.',
    multiple_values: 'This line has more than one value.',
    conflicting_duplicate: 'This test appears twice, with different values.',
    uncertain_unit: 'We aren’t sure of the unit.',
    uncertain_name: 'We aren’t sure which test this is.',
  },
  confirm: 'It’s right',
  confirmLabel: (name: string): string => `It’s right: confirm ${name}`,
  confirmed: (name: string): string => `${name} confirmed`,
  correct: 'Correct it',
  correctLabel: (name: string): string => `Correct it: edit ${name}`,
  notInterpretedMessage:
    'Terang doesn’t recognise this line, so it isn’t checked, flagged or tracked. If it’s a test that we support, you can match it.',
  match: 'Match to a test',
  explanation: {
    measures: 'What it measures',
    meaning: 'What this result means',
    influences: 'What can sway it',
  },
  seeTrend: 'See trend',
  question: (name: string, month: string | null): string =>
    month ? `What does my ${name} result from ${month} mean?` : `What is ${name}?`,
  editor,
} as const;
