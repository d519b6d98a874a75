import { setCredentials } from '@/api/credentials';
import { eraseCachedData, startQueryPersistence } from '@/api/query-persistence';
import type { Session, User } from '@/api/schema';
import type { Device } from '@/device/device';
import { strings } from '@/i18n';
import { showToast } from '@/ui/toast';

import { useSessionStore } from './session-store';

const SESSION_ITEM = 'session';

async function eraseLocalData(device: Device): Promise<void> {
  // A store that fails must not keep the others from being erased.
  await Promise.allSettled([
    device.secureStore.removeItem(SESSION_ITEM),
    eraseCachedData(device),
    device.files.deleteAllTemporaryFiles(),
  ]);
}

async function activateSession(device: Device, session: Session, isLocked: boolean): Promise<void> {
  // Without its offline cache, the app still works online.
  await startQueryPersistence(device).catch(() => undefined);
  setCredentials({
    token: session.token,
    onRejected() {
      showToast({ message: strings.errors.byCode.unauthorized });
      void endSession(device);
    },
  });
  useSessionStore.setState({ isRestored: true, session, isLocked });
}

async function readStoredSession({ secureStore }: Device): Promise<Session | null> {
  try {
    return JSON.parse((await secureStore.getItem(SESSION_ITEM)) ?? 'null');
  } catch {
    // An unreadable keystore, as after a system restore, means signing in again.
    return null;
  }
}

/** Resumes the stored session at launch, without the network. */
export async function restoreSession(device: Device): Promise<void> {
  // An upload or export that was interrupted leaves its plaintext behind.
  await device.files.deleteAllTemporaryFiles().catch(() => undefined);
  const session = await readStoredSession(device);
  if (session) await activateSession(device, session, session.user.appLock);
  else useSessionStore.setState({ isRestored: true });
}

export async function startSession(device: Device, session: Session): Promise<void> {
  // Completes an erasure that was interrupted, so that no member inherits another's cache.
  await eraseLocalData(device);
  await device.secureStore.setItem(SESSION_ITEM, JSON.stringify(session));
  await activateSession(device, session, false);
}

export async function updateSessionUser(device: Device, user: User): Promise<void> {
  const currentSession = useSessionStore.getState().session;
  if (currentSession?.user.id !== user.id) return;
  const session = { ...currentSession, user };
  useSessionStore.setState({ session });
  await device.secureStore.setItem(SESSION_ITEM, JSON.stringify(session));
}

/** Returns to Welcome and erases the member's data. Sign-out, a 401 and deletion all end here. */
export async function endSession(device: Device): Promise<void> {
  setCredentials(null);
  useSessionStore.setState({ session: null, isLocked: false });
  await eraseLocalData(device);
}
