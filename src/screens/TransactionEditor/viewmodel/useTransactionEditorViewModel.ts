import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { createRandomId } from '../../../domain/ids';
import type { TransactionFormOutput } from '../../../domain/transactionForm';
import { useApp } from '../../../hooks/appContext';
import { useRecentChoices } from '../../../hooks/recentChoices';
import { useSaveTransaction } from '../../../hooks/transactions';
import { useDeleteTransactionWithUndo } from '../../shared/useDeleteTransactionWithUndo';
import type { EditorInput } from './initialValues';
import { useTransactionForm } from './useTransactionForm';

export function useTransactionEditorViewModel(input: EditorInput) {
  const { transaction, draft, isPhotoRemoved = false } = input;
  const { t } = useTranslation();
  const { clock } = useApp().platform;
  const transactionForm = useTransactionForm(input);
  const { form } = transactionForm;
  const leaveScreen = useDiscardGuard(form.formState.isDirty || isPhotoRemoved);
  const requestConfirmation = useConfirm();
  const deleteTransaction = useDeleteTransactionWithUndo();
  const saving = useSaveTransaction();
  const recentAccounts = useRecentChoices('account');
  const recentCategories = useRecentChoices('category');
  // The id is fixed when the editor opens, so a repeated Save cannot add a second transaction.
  const [fixedFields] = useState(
    () =>
      transaction ?? {
        id: input.capture?.jobId ?? createRandomId(),
        source: draft.source ?? 'manual',
        receiptFile: draft.receiptFile ?? null,
        importId: null,
        createdAt: clock.getTime(),
      },
  );
  const receiptFile = isPhotoRemoved ? null : fixedFields.receiptFile;

  function saveFields(fields: TransactionFormOutput): void {
    saving.mutate(
      { ...fixedFields, ...fields, receiptFile },
      {
        onSuccess() {
          leaveScreen();
          recentAccounts.recordChoice(fields.accountId);
          if (fields.categoryId !== null) {
            recentCategories.recordChoice(fields.categoryId);
          }
        },
      },
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteTransaction(fixedFields.id))) {
      leaveScreen();
    }
  }

  return {
    transactionForm,
    receiptFile,
    saveError: saving.error,
    isSaving: saving.isPending || saving.isSuccess,
    submitForm: form.handleSubmit(saveFields),
    confirmDeletion,
  };
}
