import { accountTable, listAccountGroups, listAccounts } from '../repositories/accountRepository';
import { findRecord } from '../repositories/recordTable';
import {
  adjustBalance,
  deleteAccountGroup,
  deleteAccountIfUnused,
  restoreAccount,
  restoreAccountGroup,
  saveAccount,
  saveAccountGroup,
  saveAccountPositions,
  saveGroupOrder,
  setAccountArchived,
} from '../services/accounts';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';
import { useSnapshotQuery } from './useSnapshotQuery';

/** Includes archived accounts. */
export function useAccounts() {
  return useLocalQuery({
    queryKey: ['accounts'],
    tableNames: ['accounts'],
    load: ({ database }) => listAccounts(database),
  });
}

/** Includes archived accounts. */
export function useAccountsAndGroups() {
  return useLocalQuery({
    queryKey: ['accountsAndGroups'],
    tableNames: ['accounts', 'account_groups'],
    load: async ({ database }) => ({
      accounts: await listAccounts(database),
      groups: await listAccountGroups(database),
    }),
  });
}

/** The data is null when `accountId` is undefined or the account is deleted. */
export function useAccountSnapshot(accountId: string | undefined) {
  return useSnapshotQuery(['accountSnapshot', accountId], async ({ database }) =>
    accountId === undefined ? null : findRecord(database, accountTable, accountId),
  );
}

export function useSaveAccount() {
  return useSessionMutation(saveAccount);
}

export function useSetAccountArchived() {
  return useSessionMutation(setAccountArchived);
}

export function useDeleteAccountIfUnused() {
  return useSessionMutation(deleteAccountIfUnused);
}

export function useRestoreAccount() {
  return useSessionMutation(restoreAccount);
}

export function useAdjustBalance() {
  return useSessionMutation(adjustBalance);
}

export function useSaveAccountPositions() {
  return useSessionMutation(saveAccountPositions);
}

export function useSaveAccountGroup() {
  return useSessionMutation(saveAccountGroup);
}

export function useSaveGroupOrder() {
  return useSessionMutation(saveGroupOrder);
}

export function useDeleteAccountGroup() {
  return useSessionMutation(deleteAccountGroup);
}

export function useRestoreAccountGroup() {
  return useSessionMutation(restoreAccountGroup);
}
