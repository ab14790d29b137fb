import { signOutOfCloud } from '../cloud/authentication';
import { createObservable, type Observable } from '../domain/emitter';
import type { User } from '../domain/user';
import { findSignedInUser, storeSignedInUser } from '../repositories/deviceRepository';
import { deleteCloudAccount } from './accountDeletion';
import { wipeLocalData } from './localWipe';
import { type AppDependencies, closeSession, openSession, type Session } from './session';

export type SessionState =
  | { status: 'opening' }
  | { status: 'signedOut' }
  | { status: 'open'; session: Session }
  | { status: 'failed'; error: unknown };

/** Owns the one open session. */
export interface SessionManager {
  state: Observable<SessionState>;
  /** Opens the stored user's session without waiting for Firebase Authentication. */
  restoreSession(): Promise<void>;
  startSession(user: User): Promise<void>;
  /** Keeps the user's local data, with any unsent changes, for their next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the user in the cloud and on this phone. A failure in the cloud changes nothing here. */
  deleteAccount(session: Session): Promise<void>;
}

export function createSessionManager(dependencies: AppDependencies): SessionManager {
  const { platform, cloud } = dependencies;
  const state = createObservable<SessionState>({ status: 'opening' });

  async function closeOpenSession(): Promise<void> {
    const previousState = state.getValue();
    state.setValue({ status: 'opening' });
    if (previousState.status === 'open') {
      await closeSession(previousState.session);
    }
  }

  async function restoreSession(): Promise<void> {
    try {
      await closeOpenSession();
      const user = await findSignedInUser(platform.storage);
      state.setValue(
        user
          ? { status: 'open', session: await openSession(dependencies, user) }
          : { status: 'signedOut' },
      );
    } catch (error) {
      platform.crashReporter.reportError(error);
      state.setValue({ status: 'failed', error });
    }
  }

  async function signOut(): Promise<void> {
    platform.crashReporter.setEnabled(false);
    await storeSignedInUser(platform.storage, null);
    await signOutOfCloud(cloud);
    await restoreSession();
    // The session is closed, so nothing schedules this user's reminders again.
    await platform.notifier.cancelAllNotifications();
  }

  return {
    state,
    restoreSession,
    async startSession(user) {
      await storeSignedInUser(platform.storage, user);
      await restoreSession();
    },
    signOut,
    async deleteAccount(session) {
      await deleteCloudAccount(session);
      // The screens and their background tasks end first, so that none writes after the wipe.
      state.setValue({ status: 'opening' });
      await platform.clock.yieldToUi();
      try {
        await wipeLocalData(session);
        await signOut();
      } catch (error) {
        platform.crashReporter.reportError(error);
        state.setValue({ status: 'failed', error });
      }
    },
  };
}
