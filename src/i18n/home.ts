export const home = {
  greetings: { morning: 'Good morning.', afternoon: 'Good afternoon.', evening: 'Good evening.' },
  openConnections: 'Wearable connections',
  latestReport: {
    overline: 'Latest report',
    addedOn: (date: string): string => `Added ${date}`,
    open: 'Open report',
    processing: 'Reading your report…',
    failed:
      'We couldn’t read this report. It’s safe in your Locker, and you can open it to try again.',
  },
  counts: {
    inRange: 'in range',
    outOfRange: 'out of range',
    needsReview: 'to check',
    notInterpreted: 'not interpreted',
    unflagged: 'no flag',
  },
  empty: {
    title: 'Upload your first report to build your health picture.',
    message: 'A PDF or a photo of a blood test, screening, check-up or radiology report.',
    benefitsTitle: 'What you’ll get',
    explanations: {
      title: 'Results in plain language',
      body: 'Each number links to your original.',
    },
    trends: { title: 'Trends over the years', body: 'Add older reports to see what’s changed.' },
    answers: {
      title: 'Answers you can check',
      body: 'Every answer shows its sources.',
    },
  },
} as const;
