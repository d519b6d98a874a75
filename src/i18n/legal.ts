export const legal = {
  disclaimer: {
    overline: 'About Terang',
    title: 'Medical disclaimer',
    summary:
      'Terang is for education, wellness tracking and self-management. It is not a medical device and gives no diagnosis or treatment.',
    emergencyTitle: 'In an emergency, call 995',
    emergencyMessage:
      'Nobody monitors your results or questions in Terang. If you feel very unwell, get help straight away.',
    sections: {
      doctor: {
        title: 'It doesn’t replace your doctor',
        paragraphs: [
          'Explanations, trends, Sparks and answers are general information. They can’t take account of your symptoms, medicines or full history.',
          'Don’t start, stop or change a treatment, or put off seeing a doctor, because of something you read here.',
        ],
      },
      ranges: {
        title: 'A range is only a guide',
        paragraphs: [
          'Reference ranges differ between labs and between people. A result outside its range doesn’t always mean something is wrong, and one inside it doesn’t rule a condition out.',
        ],
      },
      accuracy: {
        title: 'Your original report comes first',
        paragraphs: [
          'Terang reads reports automatically and can make mistakes, especially with photos. Each result it reads links to its place on your report, so you can check and correct it.',
        ],
      },
      patterns: {
        title: 'A pattern is not a cause',
        paragraphs: [
          'Links between your results, wearable data and family history are associations to explore. They don’t show that one thing caused another.',
        ],
      },
    },
  },
  privacy: {
    overline: 'Your data',
    title: 'Privacy notice',
    summary:
      'Your health data is private to you. We never sell it and show no advertising. Here is how we handle it under Singapore’s Personal Data Protection Act (PDPA).',
    sections: {
      collection: {
        title: 'What we collect',
        paragraphs: [
          'Your email address or Apple or Google sign-in, and whatever you choose to add: date of birth, sex at birth, height, reports, family history and questions.',
          'If you connect a wearable, we also receive daily figures for sleep, resting heart rate, heart rate variability, steps and activity.',
        ],
      },
      purposes: {
        title: 'What we use it for',
        paragraphs: [
          'Only to sign you in, store and explain your reports, show trends and patterns, answer your questions, and make the share links and exports you ask for.',
        ],
      },
      disclosure: {
        title: 'Who can see it',
        paragraphs: [
          'Your reports are read on Terang’s own servers and are never sent to an outside service for analysis. There are no advertising or analytics trackers in the app.',
          'Anyone with a share link can see the reports you chose for it, until it expires or you revoke it.',
        ],
      },
      protection: {
        title: 'How it’s protected',
        paragraphs: [
          'Your health data is encrypted in transit and at rest, including the offline copy on this phone, which is erased when you sign out. Health values never go into our logs.',
        ],
      },
      retention: {
        title: 'How long we keep it',
        paragraphs: [
          'Until you delete it. Deleting your account ends every session and share link at once, and your records and files are permanently removed within 30 days.',
        ],
      },
      rights: {
        title: 'Your choices',
        paragraphs: [
          'You can see and correct your information in the app, and export all of it from Profile.',
          'You can withdraw your consent at any time by disconnecting a wearable, deleting a report or deleting your account.',
        ],
      },
    },
    contact: {
      title: 'Questions or complaints',
      officer: 'Data protection officer',
      regulator:
        'If we don’t resolve your concern, you can contact Singapore’s Personal Data Protection Commission.',
      mailUnavailable: (address: string): string => `No mail app is set up. Write to ${address}.`,
    },
  },
} as const;
