import { assistant } from './assistant';
import { auth } from './auth';
import { common } from './common';
import { family } from './family';
import { home } from './home';
import { legal } from './legal';
import { locker } from './locker';
import { onboarding } from './onboarding';
import { reports } from './reports';
import { shares } from './shares';
import { sparks } from './sparks';
import { trends } from './trends';
import { wearables } from './wearables';

/** Every user-facing string, in British English. Text with parameters is a function. */
export const strings = {
  assistant,
  auth,
  common,
  family,
  home,
  legal,
  locker,
  onboarding,
  reports,
  shares,
  sparks,
  trends,
  wearables,
} as const;
