export const onboarding = {
  step: (stepNumber: number): string => `Step ${stepNumber} of 2`,
  signOut: 'Sign out',
  details: {
    title: 'A little about you.',
    subtitle: 'All optional. Some reference ranges depend on age and sex.',
    dateOfBirth: 'Date of birth',
    dateOfBirthPlaceholder: 'Pick a date',
    clear: 'Clear',
    clearDateOfBirth: 'Clear birth date',
    sexAtBirth: 'Sex at birth',
    sexes: { female: 'Female', male: 'Male', unspecified: 'Prefer not to say' },
    height: 'Height',
    heightUnit: 'cm',
    heightPlaceholder: 'For example, 165',
    invalidHeight: (minCm: number, maxCm: number): string =>
      `Enter your height in centimetres, from ${minCm} to ${maxCm}.`,
  },
  consent: {
    title: 'Before you start.',
    education: {
      title: 'It explains. It doesn’t diagnose.',
      body: 'Terang is for education and wellness. It is not a medical device and gives no diagnosis or treatment.',
    },
    privacy: {
      title: 'Private to you',
      body: 'Your records are encrypted, never sold and never used for advertising.',
    },
    control: {
      title: 'You stay in control',
      body: 'Choose what to share. Export or delete everything at any time.',
    },
    agreement:
      'I accept the medical disclaimer and consent to my data being used as the privacy notice describes.',
    accept: 'Accept and continue',
  },
} as const;
