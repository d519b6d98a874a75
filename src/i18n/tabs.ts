export const tabs = {
  home: 'Home',
  locker: 'Locker',
  trends: 'Trends',
  ask: 'Ask',
  profile: 'Profile',
} as const;
