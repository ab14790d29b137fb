import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast, useUndoToast } from '../../components/ToastProvider';
import { useDeleteTransaction, useRestoreTransaction } from '../../hooks/transactions';

/** Returns a function that resolves to whether the transaction was deleted. */
export function useDeleteTransactionWithUndo(): (id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const showError = useErrorToast();
  const { mutateAsync: deleteTransaction } = useDeleteTransaction();
  const { mutateAsync: restoreTransaction } = useRestoreTransaction();

  return useCallback(
    async id => {
      try {
        await deleteTransaction(id);
      } catch (error) {
        showError(error);
        return false;
      }
      offerUndo(t('transactions.deleted'), () => restoreTransaction(id));
      return true;
    },
    [deleteTransaction, restoreTransaction, offerUndo, showError, t],
  );
}
