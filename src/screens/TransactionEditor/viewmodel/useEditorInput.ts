import { useState } from 'react';
import type { QueryState } from '../../../components/QueryView';
import { AppError } from '../../../domain/errors';
import type { TransactionDraft } from '../../../domain/transactionDraft';
import { useAccounts } from '../../../hooks/accounts';
import { useProfile } from '../../../hooks/appContext';
import { useRecentChoices } from '../../../hooks/recentChoices';
import { useTransaction } from '../../../hooks/transactions';
import { useToday } from '../../../hooks/useToday';
import type { EditorInput } from './initialValues';

/** Loads what the editor opens with. A later change by sync does not replace the open form. */
export function useEditorInput(
  transactionId: string | undefined,
  draft: TransactionDraft = {},
): QueryState<EditorInput> {
  const { baseCurrency } = useProfile();
  const today = useToday();
  const transactionQuery = useTransaction(transactionId);
  const accountsQuery = useAccounts();
  const recentAccounts = useRecentChoices('account');
  const [opened, setOpened] = useState<Pick<EditorInput, 'transaction'> | null>(null);

  const transaction = transactionQuery.isStale ? undefined : transactionQuery.data;
  const isMissing = transactionId !== undefined && transaction === null;
  if (!opened && transaction !== undefined && !isMissing) {
    setOpened({ transaction });
  }

  const accounts = accountsQuery.data;
  if (opened && accounts && !recentAccounts.isLoading) {
    const data = {
      ...opened,
      draft,
      accounts,
      recentAccountIds: recentAccounts.recentChoices,
      baseCurrency,
      today,
    };
    return { data, error: null, refetch: accountsQuery.refetch };
  }
  return {
    data: undefined,
    error: isMissing
      ? new AppError('recordNotFound', `No transaction has id ${transactionId}`)
      : transactionQuery.error ?? accountsQuery.error,
    refetch: () => Promise.all([transactionQuery.refetch(), accountsQuery.refetch()]),
  };
}
