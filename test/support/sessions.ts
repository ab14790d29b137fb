import { inMemoryPersistence } from 'firebase/auth';
import { createEmulatorCloud } from '../../dev/emulatorCloud';
import type { Cloud } from '../../src/cloud/Cloud';
import { createRandomId } from '../../src/domain/ids';
import type { User } from '../../src/domain/user';
import { en } from '../../src/i18n/en';
import { completeOnboarding } from '../../src/services/onboarding';
import { closeSession, openSession, type Session } from '../../src/services/session';
import { createFakePlatform, type FakePlatform } from '../fakes/fakePlatform';

export type TestSession = Session & { platform: FakePlatform };

export interface TestSessionOptions {
  /** Null skips onboarding, which leaves the database empty. */
  baseCurrency?: string | null;
  today?: string;
  user?: User;
  platform?: FakePlatform;
  cloud?: Cloud;
}

/** The real Firebase clients, signed out. They make no request until a test uses them. */
export function createTestCloud(): Cloud {
  return createEmulatorCloud(inMemoryPersistence, createRandomId());
}

/** Opens a session on real SQLite, onboarded with the default categories and a Cash account. */
export async function createTestSession(options: TestSessionOptions = {}): Promise<TestSession> {
  const {
    baseCurrency = 'SGD',
    user = { userId: 'test-user', email: 'test@example.com' },
    platform = createFakePlatform(options.today),
    cloud = createTestCloud(),
  } = options;
  const session = await openSession({ platform, cloud }, user);
  if (baseCurrency !== null) {
    await completeOnboarding(session, {
      baseCurrency,
      firstAccount: null,
      usageStats: false,
      defaultNames: en.auth.defaults,
    });
  }
  return session as TestSession;
}

/** Returns the session that the app opens after a restart on the same phone. */
export async function restartSession(session: TestSession): Promise<TestSession> {
  await closeSession(session);
  const { platform, cloud, userId, email } = session;
  return createTestSession({ baseCurrency: null, platform, cloud, user: { userId, email } });
}
