import { purchasePlus } from '../../src/services/plus';
import type { TestSession } from './sessions';

/** Buys Plus for an online session, through the local store and the real function. */
export async function grantPlus(session: TestSession): Promise<void> {
  expect(await purchasePlus(session)).toBe('active');
}
