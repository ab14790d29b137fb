import { createMember } from '../../src/domain/ledgers/ledger';
import { storeLedger } from '../../src/repositories/ledgerRepository';
import type { RecordBatch } from '../../src/repositories/recordBatch';
import { TEST_LOGINS } from '../logins';
import { getDemoId } from './demoAccounts';

/** The first sync creates the ledger on the server, and the family login can then join it. */
export function seedDemoLedger(batch: RecordBatch): Promise<void> {
  const { userId } = TEST_LOGINS.demo;
  return storeLedger(batch.sql, {
    id: getDemoId('ledger', 'home'),
    name: 'Home',
    ownerId: userId,
    inviteCode: null,
    baseCurrency: 'SGD',
    createdAt: 0,
    members: [createMember({ userId, role: 'owner', displayName: 'Demo', joinedAt: 0 })],
  });
}
