import { listAccounts } from '../repositories/accountRepository';
import { useLocalQuery } from './useLocalQuery';

/** Includes archived accounts. */
export function useAccounts() {
  return useLocalQuery({
    queryKey: ['accounts'],
    tableNames: ['accounts'],
    load: ({ database }) => listAccounts(database),
  });
}
