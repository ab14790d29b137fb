/** The ledger and member documents, which only the server writes. */
import { z } from 'zod';
import { toCamelCaseKeys } from '../records/fieldNames';
import { currencySchema, nameSchema, timestampSchema, userIdSchema } from '../records/fields';
import type { SplitWeights, TransactionFields } from '../records/transaction';

export const ledgerSchema = z.object({
  name: nameSchema,
  ownerId: userIdSchema,
  /** Null only on the device of a ledger that the server has not created yet. */
  inviteCode: z.string().nullable(),
  baseCurrency: currencySchema,
  createdAt: timestampSchema,
});

export type Ledger = z.infer<typeof ledgerSchema> & { id: string };

export const ledgerMemberSchema = z.object({
  userId: userIdSchema,
  role: z.enum(['owner', 'member']),
  /** Null after the account is deleted. */
  displayName: nameSchema.nullable(),
  /** `removed` also covers a member who left. */
  status: z.enum(['active', 'removed', 'deleted']),
  joinedAt: timestampSchema,
  /** What the stream of a deleted account added to each member's net, by user id. */
  closingAmounts: z.record(userIdSchema, z.string()).nullable(),
});

export type LedgerMember = z.infer<typeof ledgerMemberSchema>;

export interface LedgerWithMembers extends Ledger {
  /** Includes former members, in the order of joining. */
  members: LedgerMember[];
}

/** The ledger and split of a transaction or bill. Both are null for a personal one. */
export type Sharing = Pick<TransactionFields, 'ledgerId' | 'splitWeights'>;

export const NO_SHARING: Sharing = { ledgerId: null, splitWeights: null };

/** Reads the document `memberships/{userId}`, which is missing until the user joins a ledger. */
export function parseLedgerIds(document: Record<string, unknown> | null | undefined): string[] {
  return z.array(z.string()).parse(document?.ledger_ids ?? []);
}

export function parseLedger(
  id: string,
  ledgerDocument: object,
  memberDocuments: readonly object[],
): LedgerWithMembers {
  const members = memberDocuments
    .map(document => ledgerMemberSchema.parse(toCamelCaseKeys(document)))
    .sort((left, right) => left.joinedAt - right.joinedAt);
  return { id, ...ledgerSchema.parse(toCamelCaseKeys(ledgerDocument)), members };
}

export function createMember(
  fields: Pick<LedgerMember, 'userId' | 'role' | 'displayName' | 'joinedAt'>,
): LedgerMember {
  return { ...fields, status: 'active', closingAmounts: null };
}

export function listActiveMembers({ members }: LedgerWithMembers): LedgerMember[] {
  return members.filter(member => member.status === 'active');
}

export function findMember(ledger: LedgerWithMembers, userId: string): LedgerMember | undefined {
  return ledger.members.find(member => member.userId === userId);
}

export function isActiveMember(ledger: LedgerWithMembers, userId: string): boolean {
  return findMember(ledger, userId)?.status === 'active';
}

/** Returns the member who becomes the owner when the owner leaves: the earliest to join. */
export function findSuccessor(ledger: LedgerWithMembers): LedgerMember | undefined {
  return listActiveMembers(ledger).find(member => member.userId !== ledger.ownerId);
}

/** Returns the members whose streams exist. */
export function listAuthorIds({ members }: LedgerWithMembers): string[] {
  return members.filter(member => member.status !== 'deleted').map(member => member.userId);
}

export function isPendingCreation(ledger: Ledger): boolean {
  return ledger.inviteCode === null;
}

export function getEqualWeights(ledger: LedgerWithMembers): SplitWeights {
  return Object.fromEntries(listActiveMembers(ledger).map(member => [member.userId, '1']));
}

/** Returns `sharing` without former members; it is personal when no participant remains. */
export function excludeFormerMembers(sharing: Sharing, ledger: LedgerWithMembers): Sharing {
  const weights = Object.entries(sharing.splitWeights ?? {}).filter(([userId]) =>
    isActiveMember(ledger, userId),
  );
  return weights.length > 0
    ? { ledgerId: ledger.id, splitWeights: Object.fromEntries(weights) }
    : NO_SHARING;
}

/** Tells the user why a ledger is gone. */
export interface LedgerNotice {
  ledgerId: string;
  ledgerName: string;
  reason: 'plusRequired' | 'refused' | 'removed';
}
