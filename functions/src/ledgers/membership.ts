import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import {
  leaveLedgerContract,
  removeMemberContract,
  setDisplayNameContract,
  transferOwnershipContract,
} from '../../../src/domain/ledgers/contracts';
import {
  findMember,
  findSuccessor,
  parseLedgerIds,
  type LedgerMember,
  type LedgerWithMembers,
} from '../../../src/domain/ledgers/ledger';
import { PLUS_SECRETS } from '../plus';
import { defineCallable } from '../shared/callable';
import {
  getMemberReference,
  getMembershipsReference,
  readLedger,
  replaceInviteCode,
  requireMember,
  requireOwner,
  updateLedger,
  writeMember,
} from './ledgerStore';
import { closeLedger, purgeIfClosed } from './lifecycle';
import { runOwnershipTransaction } from './ownershipLimit';

function assignOwner(transaction: Transaction, ledgerId: string, member: LedgerMember): void {
  updateLedger(transaction, ledgerId, { ownerId: member.userId });
  writeMember(transaction, ledgerId, { ...member, role: 'owner' });
}

/** An owner's ledger passes to the successor, with or without Plus, or closes if there is none. */
export function endMembership(
  transaction: Transaction,
  ledger: LedgerWithMembers,
  formerMember: LedgerMember,
): void {
  if (formerMember.userId === ledger.ownerId) {
    const successor = findSuccessor(ledger);
    if (!successor) {
      closeLedger(transaction, ledger);
      return;
    }
    assignOwner(transaction, ledger.id, successor);
  }
  writeMember(transaction, ledger.id, { ...formerMember, role: 'member' });
}

export const leaveLedger = defineCallable(leaveLedgerContract, async ({ ledgerId }, { userId }) => {
  await getFirestore().runTransaction(async transaction => {
    const ledger = await readLedger(transaction, ledgerId);
    const member = ledger && findMember(ledger, userId);
    if (ledger && member?.status === 'active') {
      endMembership(transaction, ledger, { ...member, status: 'removed' });
    }
  });
  await purgeIfClosed(ledgerId);
  return null;
});

export const removeLedgerMember = defineCallable(removeMemberContract, (request, { userId }) =>
  getFirestore().runTransaction(async transaction => {
    const ledger = requireOwner(await readLedger(transaction, request.ledgerId), userId);
    if (request.memberId === userId) {
      throw new AppError('invalidInput', 'memberId is the owner, who must call leaveLedger');
    }
    const member = findMember(ledger, request.memberId);
    if (member?.status === 'active') {
      endMembership(transaction, ledger, { ...member, status: 'removed' });
      replaceInviteCode(transaction, ledger);
    }
    return null;
  }),
);

export const transferLedgerOwnership = defineCallable(
  transferOwnershipContract,
  ({ ledgerId, memberId }, { userId }) =>
    runOwnershipTransaction(memberId, 'newOwnerNeedsPlus', async (transaction, checkLimit) => {
      const ledger = requireMember(await readLedger(transaction, ledgerId), userId);
      if (ledger.ownerId === memberId) {
        return;
      }
      const owner = findMember(requireOwner(ledger, userId), userId);
      const member = findMember(ledger, memberId);
      if (!owner || member?.status !== 'active') {
        throw new AppError('memberNotFound', 'memberId is not an active member of ledgerId');
      }
      await checkLimit();
      writeMember(transaction, ledgerId, { ...owner, role: 'member' });
      assignOwner(transaction, ledgerId, member);
    }),
  { secrets: [...PLUS_SECRETS] },
);

/** Renames the caller in every ledger of which they are an active member. */
export const setDisplayName = defineCallable(setDisplayNameContract, (request, { userId }) =>
  getFirestore().runTransaction(async transaction => {
    const memberships = await transaction.get(getMembershipsReference(userId));
    for (const ledgerId of parseLedgerIds(memberships.data())) {
      transaction.update(getMemberReference(ledgerId, userId), {
        display_name: request.displayName,
      });
    }
    return null;
  }),
);
