import { useTranslation } from 'react-i18next';
import { useErrorToast, useToast } from '../../components/ToastProvider';
import { useDeleteTransaction, useRestoreTransaction } from '../../hooks/transactions';

/** Returns a function that resolves to whether the transaction was deleted. */
export function useDeleteTransactionWithUndo(): (id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutateAsync: deleteTransaction } = useDeleteTransaction();
  const { mutateAsync: restoreTransaction } = useRestoreTransaction();

  return async id => {
    try {
      await deleteTransaction(id);
    } catch (error) {
      showError(error);
      return false;
    }
    showToast({
      message: t('transactions.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreTransaction(id).catch(showError) },
    });
    return true;
  };
}
