import { create } from 'zustand';

import type { Session, User } from '@/api/schema';

/** The version of the disclaimer text in this build. A higher one asks every member again. */
export const DISCLAIMER_VERSION = 1;

type SessionStatus = 'restoring' | 'signedOut' | 'onboarding' | 'signedIn';

const START_ROUTES: Record<SessionStatus, string> = {
  restoring: '/',
  signedOut: '/welcome',
  onboarding: '/onboarding',
  signedIn: '/',
};

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The app lock is waiting for the member to authenticate. */
  isLocked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  isLocked: false,
}));

/** The one value that decides which route group is reachable. */
export function useSessionStatus(): SessionStatus {
  return useSessionStore(({ isRestored, session }) => {
    if (!isRestored) return 'restoring';
    if (!session) return 'signedOut';
    const acceptedVersion = session.user.acceptedDisclaimerVersion ?? 0;
    return acceptedVersion < DISCLAIMER_VERSION ? 'onboarding' : 'signedIn';
  });
}

/** The first screen of the reachable route group. The router ignores a move to any other group. */
export function useStartRoute(): string {
  return START_ROUTES[useSessionStatus()];
}

/** The signed-in member, available offline too. */
export function useUser(): User | undefined {
  return useSessionStore(({ session }) => session?.user);
}
