import { callFunction } from '../cloud/callFunction';
import { toCalendarDate } from '../domain/dates';
import { AppError } from '../domain/errors';
import { settleUpContract } from '../domain/ledgers/contracts';
import { isPendingCreation } from '../domain/ledgers/ledger';
import {
  getNextSettlementId,
  getPostingId,
  listEffectiveSettlements,
} from '../domain/ledgers/settlements';
import type { SettlementFields } from '../domain/records/ledgerEntry';
import { TRANSACTION_DEFAULTS } from '../domain/records/transaction';
import type { Transfer } from '../domain/settleUp';
import {
  countUnsentRecords,
  listSettlements,
  settlementTable,
} from '../repositories/ledgerEntryRepository';
import { findLedger } from '../repositories/ledgerRepository';
import { toLocalId } from '../repositories/ledgerStreamRepository';
import type { RecordBatch } from '../repositories/recordBatch';
import { selectRecordsById } from '../repositories/recordTable';
import { transactionTable } from '../repositories/transactionRepository';
import type { Session } from './session';

export interface Posting {
  accountId: string;
  /** The title of the transaction, in the user's language. */
  merchant: string;
}

export interface SettlementInput {
  ledgerId: string;
  settlementId: string;
  transfer: Transfer;
  posting: Posting | null;
}

/** A payment that counts, as one user sees it. */
export interface Payment extends SettlementFields {
  /** The user has a record of it, which they can undo. */
  isRecordedByUser: boolean;
  isPosted: boolean;
}

/** Returns null when the server cannot know every record of this device. */
export async function requestTransfers(
  { database, platform, cloud }: Session,
  ledgerId: string,
): Promise<Transfer[] | null> {
  const ledger = await findLedger(database, ledgerId);
  const isOnServer = ledger !== null && !isPendingCreation(ledger);
  if (!isOnServer || !platform.isOnline.getValue()) {
    return null;
  }
  if ((await countUnsentRecords(database, ledgerId)) > 0) {
    return null;
  }
  return (await callFunction(cloud, settleUpContract, { ledgerId })).transfers;
}

/** The latest payment is first. */
export async function listPayments(
  { database, userId }: Session,
  ledgerId: string,
): Promise<Payment[]> {
  const records = await listSettlements(database, ledgerId);
  const settlements = listEffectiveSettlements(records);
  const ownRecords = records.filter(record => record.authorId === userId && !record.deleted);
  const postings = await selectRecordsById(
    database,
    transactionTable,
    settlements.map(getPostingId),
  );
  const postedIds = new Set(postings.filter(({ deleted }) => !deleted).map(({ id }) => id));
  return settlements
    .sort((left, right) => right.createdAt - left.createdAt)
    .map(settlement => ({
      ...settlement,
      isRecordedByUser: ownRecords.some(own => own.settlementId === settlement.settlementId),
      isPosted: postedIds.has(getPostingId(settlement)),
    }));
}

/** An expense for the payer and a refund for the payee, so each one's spending is their share. */
function savePosting(
  { userId, platform }: Session,
  batch: RecordBatch,
  settlement: SettlementFields,
  posting: Posting,
): Promise<void> {
  const nowMs = platform.clock.getTime();
  return batch.save(transactionTable, [
    {
      ...TRANSACTION_DEFAULTS,
      ...posting,
      id: getPostingId(settlement),
      type: 'expense',
      isRefund: settlement.toUser === userId,
      amount: settlement.amount,
      currency: settlement.currency,
      date: toCalendarDate(Math.min(settlement.createdAt, nowMs)),
      ledgerId: settlement.ledgerId,
      source: 'settlement',
      createdAt: nowMs,
    },
  ]);
}

export function postSettlement(
  session: Session,
  { settlement, posting }: { settlement: SettlementFields; posting: Posting },
): Promise<void> {
  return session.records.write(batch => savePosting(session, batch, settlement, posting));
}

/**
 * Call it when the payment form opens. If the other party's record of the same payment arrives
 * while the form is open, the two then share an id and count once.
 */
export async function loadNextSettlementId(
  { database }: Session,
  ledgerId: string,
  transfer: Transfer,
): Promise<string> {
  return getNextSettlementId(ledgerId, transfer, await listSettlements(database, ledgerId));
}

/** The user must be a party of `transfer`. Works offline. */
export function recordSettlement(
  session: Session,
  { ledgerId, settlementId, transfer, posting }: SettlementInput,
): Promise<SettlementFields> {
  return session.records.write(async batch => {
    const ledger = await findLedger(batch.sql, ledgerId);
    if (!ledger) {
      throw new AppError('ledgerNotFound', `No ledger has id ${ledgerId}`);
    }
    const settlement: SettlementFields = {
      ledgerId,
      authorId: session.userId,
      settlementId,
      fromUser: transfer.fromUserId,
      toUser: transfer.toUserId,
      amount: transfer.amount,
      currency: ledger.baseCurrency,
      createdAt: session.platform.clock.getTime(),
    };
    const id = toLocalId(settlement, settlementId);
    await batch.save(settlementTable, [{ ...settlement, id }]);
    if (posting) {
      await savePosting(session, batch, settlement, posting);
    }
    return settlement;
  });
}

/** Deletes the user's own record and its posting. The other party's record still counts. */
export function undoSettlement(
  { records, userId }: Session,
  settlement: SettlementFields,
): Promise<void> {
  const id = toLocalId(
    { ledgerId: settlement.ledgerId, authorId: userId },
    settlement.settlementId,
  );
  return records.write(async batch => {
    await batch.remove(settlementTable, [id]);
    await batch.remove(transactionTable, [getPostingId(settlement)]);
  });
}
