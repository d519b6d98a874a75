function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

export const profile = {
  title: 'Profile',
  hiddenEmail: 'Your account',
  memberSince: (monthYear: string): string => `Member since ${monthYear}`,
  sections: {
    health: 'Your health profile',
    data: 'Your data',
    preferences: 'Preferences',
    about: 'About Terang',
    account: 'Account',
  },
  detailLabels: { age: 'Age', sexAtBirth: 'Sex at birth', height: 'Height', notSet: 'Not set' },
  formatHeight: (heightCm: number): string => `${heightCm} cm`,
  personalDetails: {
    title: 'Personal details',
    subtitle: 'Date of birth, sex and height',
    purpose: 'All optional. Age and sex help choose a range when a report doesn’t print one.',
    saved: 'Personal details saved',
  },
  family: { title: 'Family history', subtitle: 'Conditions in your family' },
  connections: { title: 'Connections', subtitle: 'Wearables and health apps' },
  shares: { title: 'Shared links', subtitle: 'See or revoke what you’ve shared' },
  appearance: {
    title: 'Appearance',
    options: { system: 'Match my phone', light: 'Light', dark: 'Dark' },
  },
  appLock: {
    title: 'App lock',
    subtitle: 'Face, fingerprint or passcode',
    enablePrompt: 'Turn on app lock',
    disablePrompt: 'Turn off app lock',
    notEnrolledTitle: 'Set up a screen lock first',
    notEnrolledMessage:
      'App lock uses your phone’s face, fingerprint or passcode. Add one in Settings, then come back.',
  },
  export: {
    title: 'Export your data',
    subtitle: 'Everything, in one ZIP file',
    introduction: 'Take a complete copy with you, at any time.',
    contents: {
      originals: { title: 'Original reports', body: 'Every PDF and photo, as you uploaded it' },
      spreadsheet: { title: 'Results spreadsheet', body: 'Every result in one CSV table' },
      clinical: {
        title: 'Health record file',
        body: 'Your results in FHIR, the format health systems read',
      },
      records: {
        title: 'Everything else',
        body: 'Profile, family history, wearable data, Sparks and chats as JSON',
      },
    },
    caution: 'The ZIP file has no password. Save it somewhere only you can open.',
    action: 'Export ZIP',
    preparing: 'Preparing your export',
    downloaded: (receivedByteCount: number, totalByteCount: number | null): string =>
      totalByteCount
        ? `${formatMegabytes(receivedByteCount)} of ${formatMegabytes(totalByteCount)}`
        : formatMegabytes(receivedByteCount),
  },
  privacy: 'Privacy notice',
  disclaimer: 'Medical disclaimer',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Terang?',
    message: 'Your reports stay in your account. The copies saved on this phone are erased.',
  },
  deleteAccount: {
    title: 'Delete account',
    introduction: 'This is permanent. It can’t be undone, even by us.',
    consequences: {
      access: {
        title: 'Access ends straight away',
        body: 'You’re signed out everywhere and your shared links stop working.',
      },
      data: {
        title: 'Your data is erased',
        body: 'Reports, results, wearable data, family history and chats go within 30 days.',
      },
    },
    exportFirst: 'Export your data first',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type DELETE to confirm',
    action: 'Delete my account',
    deleted: 'Your account has been deleted',
  },
  version: (version: string): string => `Terang ${version}`,
  promise: 'No ads. Your health data is never sold.',
} as const;
