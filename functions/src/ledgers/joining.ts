import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { joinLedgerContract } from '../../../src/domain/ledgers/contracts';
import { isInviteCode, normalizeInviteCode } from '../../../src/domain/ledgers/inviteCode';
import {
  createMember,
  findMember,
  isActiveMember,
  listActiveMembers,
} from '../../../src/domain/ledgers/ledger';
import { MAX_LEDGER_MEMBER_COUNT } from '../../../src/domain/limits';
import { defineCallable } from '../shared/callable';
import { requireQuota } from '../shared/quotas';
import { getInviteCodeReference, readLedger, writeMember } from './ledgerStore';

async function findInvitingLedger(transaction: Transaction, typedCode: string) {
  const inviteCode = normalizeInviteCode(typedCode);
  if (!isInviteCode(inviteCode)) {
    return null;
  }
  const invitation = await transaction.get(getInviteCodeReference(inviteCode));
  return invitation.exists ? readLedger(transaction, invitation.get('ledger_id')) : null;
}

export const joinLedger = defineCallable(joinLedgerContract, async (request, { userId }) => {
  const attempt = await requireQuota(userId, 'inviteAttempts');
  const ledgerId = await getFirestore().runTransaction(async transaction => {
    const ledger = await findInvitingLedger(transaction, request.inviteCode);
    if (!ledger) {
      throw new AppError('inviteCodeNotFound', 'No ledger has inviteCode');
    }
    if (!isActiveMember(ledger, userId)) {
      if (listActiveMembers(ledger).length >= MAX_LEDGER_MEMBER_COUNT) {
        throw new AppError('ledgerFull', `The ledger has ${MAX_LEDGER_MEMBER_COUNT} members`);
      }
      const joinedAt = findMember(ledger, userId)?.joinedAt ?? Date.now();
      const { displayName } = request;
      const member = createMember({ userId, role: 'member', displayName, joinedAt });
      writeMember(transaction, ledger.id, member);
    }
    return ledger.id;
  });
  // Only failed attempts count.
  await attempt.release();
  return { ledgerId };
});
