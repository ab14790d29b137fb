/** Builds ledgers and their records on one device. */
import { createRandomId } from '../../src/domain/ids';
import {
  createMember,
  getEqualWeights,
  type LedgerWithMembers,
} from '../../src/domain/ledgers/ledger';
import { type RecordMetadata, SCHEMA_VERSION } from '../../src/domain/records/fields';
import type { LedgerEntryFields } from '../../src/domain/records/ledgerEntry';
import type { TransactionFields } from '../../src/domain/records/transaction';
import { ledgerEntryTable } from '../../src/repositories/ledgerEntryRepository';
import { projectEntries } from '../../src/repositories/ledgerProjection';
import { findLedger, storeLedger } from '../../src/repositories/ledgerRepository';
import { toLocalId } from '../../src/repositories/ledgerStreamRepository';
import { storeRecords } from '../../src/repositories/recordTable';
import { findLedgerOverview } from '../../src/services/ledgerOverview';
import type { Session } from '../../src/services/session';
import {
  loadNextSettlementId,
  recordSettlement,
  type SettlementInput,
} from '../../src/services/settlements';
import { addTransaction } from './records';

/** An SGD ledger owned by the first of `userIds`. Each display name is the capitalized id. */
export function buildLedger(userIds: readonly string[]): LedgerWithMembers {
  return {
    id: createRandomId(),
    name: 'Home',
    ownerId: userIds[0] ?? '',
    inviteCode: 'ABCD2345',
    baseCurrency: 'SGD',
    createdAt: 0,
    members: userIds.map((userId, index) =>
      createMember({
        userId,
        role: index === 0 ? 'owner' : 'member',
        displayName: userId.charAt(0).toUpperCase() + userId.slice(1),
        joinedAt: index,
      }),
    ),
  };
}

/** The default is SGD 10.00 on 2024-07-10, paid by the owner and split equally. */
export function buildEntry(
  ledger: LedgerWithMembers,
  fields: Partial<LedgerEntryFields> = {},
): LedgerEntryFields {
  return {
    ledgerId: ledger.id,
    authorId: ledger.ownerId,
    transactionId: createRandomId(),
    amount: '10.00',
    currency: 'SGD',
    date: '2024-07-10',
    isRefund: false,
    chargedAmount: null,
    chargedCurrency: null,
    manualRate: null,
    manualRateCurrency: null,
    splitWeights: getEqualWeights(ledger),
    merchant: null,
    note: null,
    categoryName: null,
    categoryIcon: null,
    categoryColor: null,
    ...fields,
  };
}

/** Stores a ledger as sync would, owned by the user of `session`. */
export async function addPulledLedger(session: Session, otherUserIds: readonly string[]) {
  const ledger = buildLedger([session.userId, ...otherUserIds]);
  await session.database.transact(writer => storeLedger(writer, ledger));
  return ledger;
}

/** Stores entries without a transaction or validation; by default as if they were pulled. */
export function addEntryRows(
  session: Session,
  entries: readonly LedgerEntryFields[],
  metadata: Partial<RecordMetadata> = {},
) {
  const rows = entries.map((entry, index) => ({
    ...entry,
    id: toLocalId(entry, entry.transactionId),
    schemaVersion: SCHEMA_VERSION,
    version: 1,
    updatedAt: session.platform.clock.getTime() - index,
    deviceId: 'other-device',
    deleted: false,
    isDirty: false,
    sequence: 1,
    changeId: null,
    ...metadata,
  }));
  return session.database.transact(writer => storeRecords(writer, ledgerEntryTable, rows));
}

export async function getLedger(session: Session, ledgerId: string): Promise<LedgerWithMembers> {
  const ledger = await findLedger(session.database, ledgerId);
  if (!ledger) {
    throw new Error(`User ${session.userId} has no ledger with id ${ledgerId}`);
  }
  return ledger;
}

/** Adds an expense that is split equally among the active members, and projects its entry. */
export async function addSharedExpense(
  session: Session,
  ledgerId: string,
  fields: Partial<TransactionFields> = {},
) {
  const splitWeights = getEqualWeights(await getLedger(session, ledgerId));
  const transaction = await addTransaction(session, {
    ledgerId,
    splitWeights,
    ...fields,
  });
  await projectEntries(session.database, session.userId);
  return transaction;
}

/** Opens and submits the payment form. */
export async function addSettlement(
  session: Session,
  input: Omit<SettlementInput, 'settlementId'>,
) {
  const settlementId = await loadNextSettlementId(session, input.ledgerId, input.transfer);
  return recordSettlement(session, { ...input, settlementId });
}

export async function getNets(session: Session, ledgerId: string) {
  return (await findLedgerOverview(session.database, ledgerId))?.balances.netByUserId;
}
