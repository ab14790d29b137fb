import { deleteApp, getApps } from 'firebase/app';
import { TEST_PASSWORD } from '../../dev/logins';
import { registerWithPassword, signInWithPassword } from '../../src/cloud/authentication';
import { createRandomId } from '../../src/domain/ids';
import {
  createTestCloud,
  createTestSession,
  type TestSession,
  type TestSessionOptions,
} from './sessions';

export function createCredentials() {
  return { email: `${createRandomId()}@example.com`, password: TEST_PASSWORD };
}

/**
 * Opens an online session that is signed in to the Auth emulator: as a new user, or with `email`
 * as another phone of an existing user.
 */
export async function createOnlineSession({
  email,
  ...options
}: TestSessionOptions & { email?: string } = {}): Promise<TestSession> {
  const cloud = createTestCloud();
  const user = email
    ? await signInWithPassword(cloud, { email, password: TEST_PASSWORD })
    : await registerWithPassword(cloud, createCredentials());
  const session = await createTestSession({ ...options, cloud, user });
  session.platform.isOnline.setValue(true);
  return session;
}

/** Opens an empty phone that is signed in as the user of `session`. */
export function createSecondPhone({ email }: TestSession): Promise<TestSession> {
  return createOnlineSession({ email, baseCurrency: null });
}

/** Closes the connections that would keep the process alive. */
export async function deleteFirebaseApps(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
