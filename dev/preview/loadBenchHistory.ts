import { seedHistory } from '../../bench/history';
import { storeSignedInUser } from '../../src/repositories/deviceRepository';
import { type AppDependencies, closeSession, openSession } from '../../src/services/session';
import { isOnline } from './standIns/connectivity';

const BENCH_USER = { userId: 'bench-user', email: 'bench@example.com' };

/** With `?rows=N&seed=S` in the URL, signs in offline as a user with N seeded transactions. */
export async function loadBenchHistory(dependencies: AppDependencies): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  if (!query.has('rows')) {
    return;
  }
  isOnline.setValue(false);
  const session = await openSession(dependencies, BENCH_USER);
  await seedHistory(session, Number(query.get('rows')), Number(query.get('seed')));
  await closeSession(session);
  await storeSignedInUser(dependencies.platform.storage, BENCH_USER);
}
