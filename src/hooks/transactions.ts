import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { TransactionFilter } from '../domain/transactionFilter';
import type { ListCursor } from '../domain/transactionList';
import { listMerchantUses } from '../repositories/merchantRepository';
import { getRecord } from '../repositories/recordTable';
import { getDayTotals, hasTransactions } from '../repositories/transactionListRepository';
import { transactionTable } from '../repositories/transactionRepository';
import {
  deleteTransaction,
  loadTransactionPage,
  restoreTransaction,
  saveTransaction,
} from '../services/transactions';
import { useProfile, useSession } from './appContext';
import { useIsVisible } from './useIsVisible';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';
import { useSnapshotQuery } from './useSnapshotQuery';

/** A list reads `categories` for a category's children, and `profiles` for the base currency. */
const LIST_TABLE_NAMES = ['transactions', 'categories', 'profiles'];

export function useTransactionPages(filter: TransactionFilter) {
  const session = useSession();
  return useInfiniteQuery({
    queryKey: ['transactions', 'pages', filter],
    queryFn: ({ pageParam }) => loadTransactionPage(session, filter, pageParam),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: page => page.nextCursor,
    meta: { tableNames: LIST_TABLE_NAMES },
    subscribed: useIsVisible(),
    placeholderData: keepPreviousData,
  });
}

export function useDayTotals(filter: TransactionFilter) {
  const { baseCurrency } = useProfile();
  return useLocalQuery({
    queryKey: ['transactions', 'dayTotals', filter, baseCurrency],
    tableNames: LIST_TABLE_NAMES,
    load: ({ database }) => getDayTotals(database, filter, baseCurrency),
  });
}

export function useHasTransactions() {
  return useLocalQuery({
    queryKey: ['transactions', 'exist'],
    tableNames: ['transactions'],
    load: ({ database }) => hasTransactions(database),
  });
}

/** The data is null when `id` is undefined. */
export function useTransactionSnapshot(id: string | undefined) {
  return useSnapshotQuery(['transactions', 'snapshot', id], async ({ database }) =>
    id === undefined ? null : getRecord(database, transactionTable, id),
  );
}

export function useMerchantUses(prefix: string) {
  return useLocalQuery({
    queryKey: ['transactions', 'merchants', prefix],
    tableNames: ['transactions'],
    load: async ({ database }) => (prefix.trim() === '' ? [] : listMerchantUses(database, prefix)),
    keepsPreviousData: true,
  });
}

export function useSaveTransaction() {
  return useSessionMutation(saveTransaction);
}

export function useDeleteTransaction() {
  return useSessionMutation(deleteTransaction);
}

export function useRestoreTransaction() {
  return useSessionMutation(restoreTransaction);
}
