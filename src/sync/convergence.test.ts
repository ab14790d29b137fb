import fc from 'fast-check';
import { createFakeCloudStore } from '../../test/fakes/fakeCloudStore';
import { createTestCloud } from '../../test/support/sessions';
import { checkConvergence, commandsArbitrary } from '../../test/support/syncSimulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 40);
const TIMEOUT_PER_SEED_MS = 5000;

test(
  'three devices converge under faults, and every overwritten edit is in a conflict record',
  async () => {
    const cloud = createTestCloud();
    const user = { userId: 'test-user', email: 'test@example.com' };
    let conflictCount = 0;

    for (let seed = 1; seed <= SEED_COUNT; seed++) {
      const property = fc.asyncProperty(commandsArbitrary, async commands => {
        const connection = { user, cloud, store: createFakeCloudStore(user.userId) };
        conflictCount += await checkConvergence([connection, connection, connection], commands);
      });
      await fc.assert(property, { seed, numRuns: 1, unbiased: true });
    }

    expect(conflictCount).toBeGreaterThan(SEED_COUNT);
  },
  SEED_COUNT * TIMEOUT_PER_SEED_MS,
);
