import { listAccounts } from '../repositories/accountRepository';
import {
  BILL_TABLE_NAMES,
  findScheduledBill,
  listBillHistory,
  listScheduledBills,
} from '../repositories/billRepository';
import {
  deleteBill,
  getScheduledBill,
  pauseBill,
  payBill,
  restoreBill,
  resumeBill,
  saveBill,
  skipBill,
  undoPayment,
  undoSkip,
} from '../services/bills';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';
import { useSnapshotQuery } from './useSnapshotQuery';

export function useScheduledBills() {
  return useLocalQuery({
    queryKey: ['bills'],
    tableNames: BILL_TABLE_NAMES,
    load: ({ database }) => listScheduledBills(database),
  });
}

/** The data is null for a deleted bill. */
export function useScheduledBill(billId: string) {
  return useLocalQuery({
    queryKey: ['bills', 'detail', billId],
    tableNames: BILL_TABLE_NAMES,
    load: ({ database }) => findScheduledBill(database, billId),
  });
}

/** `previous` is null for a new bill, which has no `billId`. */
export function useEditedBill(billId: string | undefined) {
  return useSnapshotQuery(['bills', 'editor', billId], async ({ database }) => ({
    previous: billId === undefined ? null : await getScheduledBill(database, billId),
    accounts: await listAccounts(database),
  }));
}

export function useBillHistory(billId: string) {
  return useLocalQuery({
    queryKey: ['bills', 'history', billId],
    tableNames: BILL_TABLE_NAMES,
    load: ({ database }) => listBillHistory(database, billId),
  });
}

export function useSaveBill() {
  return useSessionMutation(saveBill);
}

/** The edits of a stored bill. Each rejects with the cause of its failure. */
export function useBillMutations() {
  return {
    payBill: useSessionMutation(payBill).mutateAsync,
    undoPayment: useSessionMutation(undoPayment).mutateAsync,
    skipBill: useSessionMutation(skipBill).mutateAsync,
    undoSkip: useSessionMutation(undoSkip).mutateAsync,
    pauseBill: useSessionMutation(pauseBill).mutateAsync,
    resumeBill: useSessionMutation(resumeBill).mutateAsync,
    deleteBill: useSessionMutation(deleteBill).mutateAsync,
    restoreBill: useSessionMutation(restoreBill).mutateAsync,
  };
}
