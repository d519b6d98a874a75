import { formatCount } from './plural';

export const auth = {
  welcome: {
    providers: { apple: 'Sign in with Apple', google: 'Sign in with Google' },
    email: 'Continue with email',
    shortEmail: 'Email',
    disclaimer:
      'For education only. Terang is not a medical device and gives no diagnosis or treatment.',
  },
  demos: {
    selector: 'Demos',
    example: 'Example',
    upload: {
      name: 'Upload',
      headline: 'Your reports,\nmade clear.',
      fileName: 'Blood test.pdf',
      results: {
        glucose: {
          name: 'Fasting glucose',
          printedLine: 'GLU-F     5.1     mmol/L     (3.9 - 6.0)',
        },
        ldl: { name: 'LDL cholesterol', printedLine: 'LDL-C     3.6 H     mmol/L     (<= 3.3)' },
        haemoglobin: {
          name: 'Haemoglobin',
          printedLine: 'HGB     13.8     g/dL     (12.0 - 16.0)',
        },
      },
    },
    trends: {
      name: 'Trends',
      headline: 'See what’s\nchanging.',
      biomarker: 'LDL cholesterol',
      chartSummary: 'Example: LDL cholesterol falls from 4.3 to 3.0 mmol/L over four years.',
    },
    ask: {
      name: 'Ask',
      headline: 'Answers,\nwith sources.',
      title: 'Ask Terang',
      question: 'Is my cholesterol improving?',
      answer: 'Yes. Your LDL fell from 4.3 to 3.0 mmol/L in four years, and is now in range.',
      dataCitation: 'Your LDL',
      scienceCitation: 'MedlinePlus',
    },
  },
  emailCode: {
    overline: 'Sign in with a code',
    emailTitle: 'What’s your email?',
    emailSubtitle: 'We’ll send you a 6-digit code. No password needed.',
    emailLabel: 'Email address',
    emailPlaceholder: 'you@example.com',
    sendCode: 'Send code',
    codeTitle: 'Enter your code.',
    codeSubtitle: (email: string): string => `We sent it to ${email}. It works for 10 minutes.`,
    codeLabel: '6-digit code',
    signIn: 'Sign in',
    resend: 'Resend code',
    resendIn: (countdown: string): string => `Resend code in ${countdown}`,
    resent: 'A new code is on its way.',
    changeEmail: 'Change email',
    lockedHeading: 'Sign-in is paused.',
    lockedTitle: 'Too many wrong codes',
    lockedMessage: (minutes: number): string =>
      `To keep your records safe, wait ${formatCount(minutes, 'minute')} and then ask for a new code.`,
  },
} as const;
