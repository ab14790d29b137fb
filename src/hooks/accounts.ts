import { listAccountGroups, listAccounts } from '../repositories/accountRepository';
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
import { useLocalQuery, useSessionMutation } from './useLocalQuery';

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
