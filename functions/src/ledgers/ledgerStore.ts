/** The Firestore documents of ledgers. Writes are buffered in the caller's transaction. */
import { randomInt } from 'node:crypto';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../../../src/domain/ledgers/inviteCode';
import {
  isActiveMember,
  type Ledger,
  type LedgerMember,
  type LedgerWithMembers,
  parseLedger,
} from '../../../src/domain/ledgers/ledger';
import { toSnakeCaseKeys } from '../../../src/domain/records/fieldNames';

export const getLedgerReference = (ledgerId: string) => getFirestore().doc(`ledgers/${ledgerId}`);

export const getInviteCodeReference = (inviteCode: string) =>
  getFirestore().collection('invite_codes').doc(inviteCode);

export const getMembershipsReference = (userId: string) =>
  getFirestore().doc(`memberships/${userId}`);

export const getMemberReference = (ledgerId: string, userId: string) =>
  getLedgerReference(ledgerId).collection('members').doc(userId);

export const getStreamReference = (ledgerId: string, authorId: string) =>
  getLedgerReference(ledgerId).collection('authors').doc(authorId);

/** Returns null for a ledger that never existed or was deleted. */
export async function readLedger(
  transaction: Transaction,
  ledgerId: string,
): Promise<LedgerWithMembers | null> {
  const reference = getLedgerReference(ledgerId);
  const data = (await transaction.get(reference)).data();
  if (!data || data.deleted) {
    return null;
  }
  const members = await transaction.get(reference.collection('members'));
  return parseLedger(
    ledgerId,
    data,
    members.docs.map(member => member.data()),
  );
}

/** A missing ledger and another family's ledger are the same error. */
export function requireMember(ledger: LedgerWithMembers | null, userId: string): LedgerWithMembers {
  if (!ledger || !isActiveMember(ledger, userId)) {
    throw new AppError('ledgerNotFound', 'The caller is not an active member of ledgerId');
  }
  return ledger;
}

export function requireOwner(ledger: LedgerWithMembers | null, userId: string): LedgerWithMembers {
  const memberLedger = requireMember(ledger, userId);
  if (memberLedger.ownerId !== userId) {
    throw new AppError('notLedgerOwner', 'The caller is not the owner of ledgerId');
  }
  return memberLedger;
}

export function updateLedger(
  transaction: Transaction,
  ledgerId: string,
  fields: Partial<Omit<Ledger, 'id'>>,
): void {
  transaction.set(getLedgerReference(ledgerId), toSnakeCaseKeys(fields), { merge: true });
}

/** `joined_ledger_ids` only grows; account deletion finds the user's former ledgers in it. */
export function setMembership(
  transaction: Transaction,
  ledgerId: string,
  userId: string,
  isActive: boolean,
): void {
  const change = isActive ? FieldValue.arrayUnion(ledgerId) : FieldValue.arrayRemove(ledgerId);
  transaction.set(
    getMembershipsReference(userId),
    { ledger_ids: change, joined_ledger_ids: FieldValue.arrayUnion(ledgerId) },
    { merge: true },
  );
}

export function writeMember(transaction: Transaction, ledgerId: string, member: LedgerMember) {
  transaction.set(getMemberReference(ledgerId, member.userId), toSnakeCaseKeys(member));
  setMembership(transaction, ledgerId, member.userId, member.status === 'active');
}

export function releaseInviteCode(transaction: Transaction, { inviteCode }: Ledger): void {
  if (inviteCode !== null) {
    transaction.delete(getInviteCodeReference(inviteCode));
  }
}

/** A collision, one in 31^8 for each existing ledger, fails the commit instead of sharing a code. */
export function issueInviteCode(transaction: Transaction, ledgerId: string): string {
  const inviteCode = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  transaction.create(getInviteCodeReference(inviteCode), { ledger_id: ledgerId });
  return inviteCode;
}

export function replaceInviteCode(transaction: Transaction, ledger: Ledger): void {
  releaseInviteCode(transaction, ledger);
  updateLedger(transaction, ledger.id, { inviteCode: issueInviteCode(transaction, ledger.id) });
}
