import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { AppError, type ErrorCode, getErrorCode } from '../../../src/domain/errors';
import { parseLedgerIds } from '../../../src/domain/ledgers/ledger';
import { hasPlus } from '../plus';
import { getLedgerReference, getMembershipsReference } from './ledgerStore';

/**
 * Every change of a user's ownership writes `memberships/{userId}`, so this read serializes
 * concurrent calls.
 */
async function isOwnerOfAnyLedger(transaction: Transaction, userId: string) {
  const ledgerIds = parseLedgerIds((await transaction.get(getMembershipsReference(userId))).data());
  const ledgers = await Promise.all(ledgerIds.map(id => transaction.get(getLedgerReference(id))));
  return ledgers.some(ledger => ledger.get('owner_id') === userId);
}

/**
 * Runs `work`, which calls `checkOwnershipLimit` before it makes `ownerId` an owner. `hasPlus` can
 * ask a store, so it runs only at the limit, between two transactions.
 */
export async function runOwnershipTransaction(
  ownerId: string,
  refusalCode: ErrorCode,
  work: (transaction: Transaction, checkOwnershipLimit: () => Promise<void>) => Promise<void>,
): Promise<null> {
  const runWork = (isLimited: boolean) =>
    getFirestore().runTransaction(transaction =>
      work(transaction, async () => {
        if (isLimited && (await isOwnerOfAnyLedger(transaction, ownerId))) {
          throw new AppError(refusalCode, 'Owning more than one ledger requires Plus');
        }
      }),
    );
  try {
    await runWork(true);
  } catch (error) {
    if (getErrorCode(error) !== refusalCode || !(await hasPlus(ownerId))) {
      throw error;
    }
    await runWork(false);
  }
  return null;
}
