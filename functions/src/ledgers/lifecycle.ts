import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import {
  createLedgerContract,
  deleteLedgerContract,
  renameLedgerContract,
  rotateInviteCodeContract,
} from '../../../src/domain/ledgers/contracts';
import {
  createMember,
  type LedgerWithMembers,
  listActiveMembers,
} from '../../../src/domain/ledgers/ledger';
import { PLUS_SECRETS } from '../plus';
import { defineCallable } from '../shared/callable';
import {
  getLedgerReference,
  getMemberReference,
  issueInviteCode,
  readLedger,
  releaseInviteCode,
  replaceInviteCode,
  requireOwner,
  setMembership,
  updateLedger,
  writeMember,
} from './ledgerStore';
import { runOwnershipTransaction } from './ownershipLimit';

/** Leaves a tombstone without content, so that the id cannot be taken over with its streams. */
export function closeLedger(transaction: Transaction, ledger: LedgerWithMembers): void {
  releaseInviteCode(transaction, ledger);
  for (const { userId } of listActiveMembers(ledger)) {
    setMembership(transaction, ledger.id, userId, false);
  }
  for (const { userId } of ledger.members) {
    transaction.delete(getMemberReference(ledger.id, userId));
  }
  transaction.set(getLedgerReference(ledger.id), { deleted: true });
}

/** Deletes the streams of a closed ledger, which can be too many for one transaction. */
export async function purgeIfClosed(ledgerId: string): Promise<void> {
  const reference = getLedgerReference(ledgerId);
  if ((await reference.get()).get('deleted')) {
    await getFirestore().recursiveDelete(reference.collection('authors'));
  }
}

export const createLedger = defineCallable(
  createLedgerContract,
  ({ ledgerId, name, baseCurrency, displayName }, { userId }) =>
    runOwnershipTransaction(userId, 'plusRequired', async (transaction, checkOwnershipLimit) => {
      const existingLedger = await transaction.get(getLedgerReference(ledgerId));
      if (existingLedger.exists) {
        if (existingLedger.get('owner_id') !== userId) {
          throw new AppError('notLedgerOwner', 'ledgerId exists and the caller does not own it');
        }
        return;
      }
      await checkOwnershipLimit();
      const createdAt = Date.now();
      const inviteCode = issueInviteCode(transaction, ledgerId);
      const ledger = { name, ownerId: userId, inviteCode, baseCurrency, createdAt };
      const owner = createMember({ userId, role: 'owner', displayName, joinedAt: createdAt });
      updateLedger(transaction, ledgerId, ledger);
      writeMember(transaction, ledgerId, owner);
    }),
  { secrets: [...PLUS_SECRETS] },
);

export const renameLedger = defineCallable(renameLedgerContract, ({ ledgerId, name }, { userId }) =>
  getFirestore().runTransaction(async transaction => {
    requireOwner(await readLedger(transaction, ledgerId), userId);
    updateLedger(transaction, ledgerId, { name });
    return null;
  }),
);

export const rotateInviteCode = defineCallable(rotateInviteCodeContract, (request, { userId }) =>
  getFirestore().runTransaction(async transaction => {
    const ledger = requireOwner(await readLedger(transaction, request.ledgerId), userId);
    if (ledger.inviteCode === request.inviteCode) {
      replaceInviteCode(transaction, ledger);
    }
    return null;
  }),
);

export const deleteLedger = defineCallable(
  deleteLedgerContract,
  async ({ ledgerId }, { userId }) => {
    await getFirestore().runTransaction(async transaction => {
      const ledger = await readLedger(transaction, ledgerId);
      if (ledger) {
        closeLedger(transaction, requireOwner(ledger, userId));
      }
    });
    await purgeIfClosed(ledgerId);
    return null;
  },
);
