import { findSignedInUser, storeSignedInUser } from '../../src/repositories/deviceRepository';
import { type AppDependencies, closeSession, openSession } from '../../src/services/session';
import { isOnline } from './standIns/connectivity';

const OFFLINE_USER = { userId: 'bench-user', email: 'bench@example.com' };

/**
 * With `?rows=N&seed=S` in the URL, gives the signed-in user the benchmark's data with N
 * transactions. If nobody is signed in, it goes offline and signs in a user without a cloud account.
 */
export async function loadBenchData(dependencies: AppDependencies): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  if (!query.has('rows')) {
    return;
  }
  const { storage } = dependencies.platform;
  const signedInUser = await findSignedInUser(storage);
  if (!signedInUser) {
    isOnline.setValue(false);
    await storeSignedInUser(storage, OFFLINE_USER);
  }
  const { seedEveryFeature } = await import('../../bench/data/everyFeature');
  const session = await openSession(dependencies, signedInUser ?? OFFLINE_USER);
  await seedEveryFeature(session, Number(query.get('rows')), Number(query.get('seed')));
  await closeSession(session);
}
