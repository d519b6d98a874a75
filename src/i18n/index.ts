import { appLock } from './app-lock';
import { assistant } from './assistant';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { family } from './family';
import { home } from './home';
import { legal } from './legal';
import { locker } from './locker';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { reports } from './reports';
import { shares } from './shares';
import { sparks } from './sparks';
import { tabs } from './tabs';
import { trends } from './trends';
import { wearables } from './wearables';

/** Every user-facing string, in British English. Text with parameters is a function. */
export const strings = {
  appLock,
  assistant,
  auth,
  common,
  errors,
  family,
  home,
  legal,
  locker,
  onboarding,
  profile,
  reports,
  shares,
  sparks,
  tabs,
  trends,
  wearables,
} as const;
