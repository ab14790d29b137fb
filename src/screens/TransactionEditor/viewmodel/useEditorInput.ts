import { useState } from 'react';
import type { QueryState } from '../../../components/QueryView';
import type { TransactionDraft } from '../../../domain/transactionDraft';
import { useAccounts } from '../../../hooks/accounts';
import { useProfile } from '../../../hooks/appContext';
import { useRecentChoices } from '../../../hooks/recentChoices';
import { useTransactionSnapshot } from '../../../hooks/transactions';
import { useToday } from '../../../hooks/useToday';
import type { EditorInput } from './initialValues';

/** Loads what the editor opens with. A later change by sync does not replace the open form. */
export function useEditorInput(
  transactionId: string | undefined,
  draft: TransactionDraft = {},
): QueryState<EditorInput> {
  const { baseCurrency } = useProfile();
  const today = useToday();
  const transactionQuery = useTransactionSnapshot(transactionId);
  const accountsQuery = useAccounts();
  const { recentChoices: recentAccountIds, isLoading } = useRecentChoices('account');
  const transaction = transactionQuery.data;
  // The default account is chosen once, so a stale cached list must not open the form.
  const [hasFreshAccounts, setHasFreshAccounts] = useState(false);
  if (!hasFreshAccounts && !accountsQuery.isStale) {
    setHasFreshAccounts(true);
  }
  const accounts = hasFreshAccounts ? accountsQuery.data : undefined;
  const isLoaded = transaction !== undefined && accounts !== undefined && !isLoading;
  return {
    data: isLoaded
      ? { transaction, draft, accounts, recentAccountIds, baseCurrency, today }
      : undefined,
    error: transactionQuery.error ?? accountsQuery.error,
    refetch: () => Promise.all([transactionQuery.refetch(), accountsQuery.refetch()]),
  };
}
