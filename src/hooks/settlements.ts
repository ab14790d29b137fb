import { suggestTransfers, type Transfer } from '../domain/settleUp';
import type { LedgerOverview } from '../services/ledgerOverview';
import {
  listPayments,
  loadNextSettlementId,
  postSettlement,
  recordSettlement,
  requestTransfers,
  undoSettlement,
} from '../services/settlements';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';
import { useSnapshotQuery } from './useSnapshotQuery';

/** Returns the device's own result until the server's answer for the same balances arrives. */
export function useSuggestedTransfers({ ledger, balances }: LedgerOverview): Transfer[] {
  const { data, isFetching, isError } = useLocalQuery({
    queryKey: ['suggestedTransfers', ledger.id, balances.netByUserId],
    tableNames: ['ledger_entries', 'settlements'],
    load: session => requestTransfers(session, ledger.id),
  });
  return data && !isFetching && !isError ? data : suggestTransfers(balances.netByUserId);
}

export function usePayments(ledgerId: string) {
  return useLocalQuery({
    queryKey: ['payments', ledgerId],
    tableNames: ['settlements', 'transactions'],
    load: session => listPayments(session, ledgerId),
  });
}

export function useNextSettlementId(ledgerId: string, transfer: Transfer) {
  return useSnapshotQuery(['nextSettlementId', ledgerId, transfer], session =>
    loadNextSettlementId(session, ledgerId, transfer),
  );
}

export function useRecordSettlement() {
  return useSessionMutation(recordSettlement);
}

export function useUndoSettlement() {
  return useSessionMutation(undoSettlement);
}

export function usePostSettlement() {
  return useSessionMutation(postSettlement);
}
