export const appLock = {
  title: 'Terang is locked',
  message: 'Confirm it’s you to see your reports.',
  notEnrolled:
    'This phone has no screen lock. Set one up in Settings, or sign out and sign in again.',
  prompt: 'Unlock Terang',
  unlock: 'Unlock',
  signOut: 'Sign out instead',
} as const;
