import type { WithId } from '../domain/records/fields';
import type { TransactionFields } from '../domain/records/transaction';
import type { TransactionFilter } from '../domain/transactionFilter';
import type { ListCursor, TransactionPage } from '../domain/transactionList';
import {
  getDayTotals,
  listTransactions,
  PAGE_SIZE,
} from '../repositories/transactionListRepository';
import { transactionTable } from '../repositories/transactionRepository';
import { getProfile, type Session } from './session';

export function saveTransaction(
  session: Session,
  transaction: WithId<TransactionFields>,
): Promise<void> {
  return session.records.write(batch => batch.save(transactionTable, [transaction]));
}

export function deleteTransaction(session: Session, id: string): Promise<void> {
  return session.records.write(batch => batch.remove(transactionTable, [id]));
}

export function restoreTransaction(session: Session, id: string): Promise<void> {
  return session.records.write(batch => batch.restore(transactionTable, [id]));
}

export async function loadTransactionPage(
  session: Session,
  filter: TransactionFilter,
  cursor: ListCursor | null,
): Promise<TransactionPage> {
  const transactions = await listTransactions(session.database, filter, cursor);
  const newest = transactions[0];
  const oldest = transactions[transactions.length - 1];
  if (!newest || !oldest) {
    return { transactions, dayTotals: [], nextCursor: null };
  }
  const { baseCurrency } = await getProfile(session);
  const range = { startDate: oldest.date, endDate: newest.date };
  return {
    transactions,
    dayTotals: await getDayTotals(session.database, { ...filter, range }, baseCurrency),
    nextCursor: transactions.length === PAGE_SIZE ? oldest : null,
  };
}
