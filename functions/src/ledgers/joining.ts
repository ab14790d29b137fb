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
import { getInviteCodeReference, readLedger, writeMember } from './ledgerStore';

const MAX_FAILED_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW_MS = 60 * 60_000;

async function findInvitingLedger(transaction: Transaction, typedCode: string) {
  const inviteCode = normalizeInviteCode(typedCode);
  if (!isInviteCode(inviteCode)) {
    return null;
  }
  const invitation = await transaction.get(getInviteCodeReference(inviteCode));
  return invitation.exists ? readLedger(transaction, invitation.get('ledger_id')) : null;
}

export const joinLedger = defineCallable(joinLedgerContract, async (request, { userId }) => {
  const attemptsReference = getFirestore().doc(`invite_attempts/${userId}`);
  const ledgerId = await getFirestore().runTransaction(async transaction => {
    const nowMs = Date.now();
    const failureTimes: number[] =
      (await transaction.get(attemptsReference)).get('failed_at') ?? [];
    const recentFailureTimes = failureTimes.filter(time => time > nowMs - ATTEMPT_WINDOW_MS);
    if (recentFailureTimes.length >= MAX_FAILED_ATTEMPT_COUNT) {
      throw new AppError('tooManyAttempts', `${MAX_FAILED_ATTEMPT_COUNT} codes failed in an hour`);
    }
    const ledger = await findInvitingLedger(transaction, request.inviteCode);
    if (!ledger) {
      // Throwing here would roll back the record of the failure.
      transaction.set(attemptsReference, { failed_at: [...recentFailureTimes, nowMs] });
      return null;
    }
    if (!isActiveMember(ledger, userId)) {
      if (listActiveMembers(ledger).length >= MAX_LEDGER_MEMBER_COUNT) {
        throw new AppError('ledgerFull', `The ledger has ${MAX_LEDGER_MEMBER_COUNT} members`);
      }
      const joinedAt = findMember(ledger, userId)?.joinedAt ?? nowMs;
      const { displayName } = request;
      const member = createMember({ userId, role: 'member', displayName, joinedAt });
      writeMember(transaction, ledger.id, member);
    }
    return ledger.id;
  });
  if (ledgerId === null) {
    throw new AppError('inviteCodeNotFound', 'No ledger has inviteCode');
  }
  return { ledgerId };
});
