import { createDeterministicId } from '../ids';
import type { SettlementFields } from '../records/ledgerEntry';
import type { Transfer } from '../settleUp';

export type SettlementRecord = SettlementFields & { deleted: boolean };

/** Returns one record for each payment that counts: the payee's if both parties recorded it. */
export function listEffectiveSettlements<Record extends SettlementRecord>(
  records: readonly Record[],
): Record[] {
  const recordByPayment = new Map<string, Record>();
  for (const record of records.filter(({ deleted }) => !deleted)) {
    // The parties are in the key, so a record that reuses another pair's id cannot replace theirs.
    const paymentKey = [record.settlementId, record.fromUser, record.toUser].join('/');
    if (record.authorId === record.toUser || !recordByPayment.has(paymentKey)) {
      recordByPayment.set(paymentKey, record);
    }
  }
  return [...recordByPayment.values()];
}

/**
 * Returns the id that both parties derive for their next payment, so it counts once when both
 * record it offline. `records` includes undone settlements, whose ids are not reused.
 */
export function getNextSettlementId(
  ledgerId: string,
  { fromUserId, toUserId }: Omit<Transfer, 'amount'>,
  records: readonly SettlementFields[],
): string {
  const parties = [fromUserId, toUserId];
  const earlierIds = new Set(
    records
      .filter(({ fromUser, toUser }) => parties.includes(fromUser) && parties.includes(toUser))
      .map(record => record.settlementId),
  );
  // The count can point at a used id after a deleted account's records are dropped.
  for (let index = earlierIds.size; ; index++) {
    const settlementId = createDeterministicId('settlement', ledgerId, fromUserId, toUserId, index);
    if (!earlierIds.has(settlementId)) {
      return settlementId;
    }
  }
}

/** The id of the personal transaction that posts a settlement to an account. */
export function getPostingId({ settlementId }: Pick<SettlementFields, 'settlementId'>): string {
  return createDeterministicId('settlement-posting', settlementId);
}
