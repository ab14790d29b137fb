import type { FunctionContract } from '../domain/functionContract';
import type { Ledger } from '../domain/ledgers/ledger';
import { listLedgerNotices, listLedgers } from '../repositories/ledgerRepository';
import { findLedgerOverview, listActivity, listLedgerOverviews } from '../services/ledgerOverview';
import {
  changeDisplayName,
  createLedger,
  dismissLedgerNotice,
  exitLedger,
  joinLedger,
  runLedgerCommand,
} from '../services/ledgers';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';

const BALANCE_TABLE_NAMES = ['ledgers', 'ledger_entries', 'settlements', 'fx_rates'];

export function useLedgers() {
  return useLocalQuery({
    queryKey: ['ledgers'],
    tableNames: ['ledgers'],
    load: ({ database }) => listLedgers(database),
  });
}

export function useLedgerOverviews() {
  return useLocalQuery({
    queryKey: ['ledgerOverviews'],
    tableNames: BALANCE_TABLE_NAMES,
    load: ({ database }) => listLedgerOverviews(database),
  });
}

/** The data is null once the user is no longer a member. */
export function useLedgerOverview(ledgerId: string) {
  return useLocalQuery({
    queryKey: ['ledgerOverview', ledgerId],
    tableNames: BALANCE_TABLE_NAMES,
    load: ({ database }) => findLedgerOverview(database, ledgerId),
  });
}

export function useLedgerActivity(ledger: Ledger, maxCount: number) {
  return useLocalQuery({
    queryKey: ['ledgerActivity', ledger.id, maxCount],
    tableNames: BALANCE_TABLE_NAMES,
    keepsPreviousData: true,
    load: ({ database }) => listActivity(database, ledger, maxCount),
  });
}

export function useLedgerNotices() {
  return useLocalQuery({
    queryKey: ['ledgerNotices'],
    tableNames: ['ledger_notices'],
    load: ({ database }) => listLedgerNotices(database),
  });
}

export function useDismissLedgerNotice() {
  return useSessionMutation(dismissLedgerNotice);
}

export function useCreateLedger() {
  return useSessionMutation(createLedger);
}

export function useJoinLedger() {
  return useSessionMutation(joinLedger);
}

export function useChangeDisplayName() {
  return useSessionMutation(changeDisplayName);
}

export function useShareInvitation() {
  return useSessionMutation(({ platform }, message: string) =>
    platform.fileSharer.shareText(message),
  );
}

export function useExitLedger() {
  return useSessionMutation(exitLedger);
}

export function useLedgerCommand<Request>(contract: FunctionContract<Request, null>) {
  return useSessionMutation((session, request: Request) =>
    runLedgerCommand(session, contract, request),
  );
}
