import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast, useUndoToast } from '../../../components/ToastProvider';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { createAccountFormSchema } from '../../../domain/accountForm';
import type { Account } from '../../../domain/records/account';
import {
  useDeleteAccountIfUnused,
  useRestoreAccount,
  useSaveAccount,
  useSetAccountArchived,
} from '../../../hooks/accounts';
import { useProfile } from '../../../hooks/appContext';
import { useTranslator } from '../../../i18n/TranslatorProvider';

/** `account` is undefined for a new account. */
export function useAccountEditorViewModel(account: Account | undefined) {
  const { t, formatter } = useTranslator();
  const navigation = useNavigation();
  const { baseCurrency } = useProfile();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const offerUndo = useUndoToast();
  const saving = useSaveAccount();
  const archival = useSetAccountArchived();
  const deletion = useDeleteAccountIfUnused();
  const restoration = useRestoreAccount();
  const initialGroupId = account?.groupId ?? null;
  const [groupId, selectGroup] = useState(initialGroupId);
  const form = useForm({
    resolver: zodResolver(createAccountFormSchema(formatter.decimalSeparator)),
    defaultValues: {
      name: account?.name ?? '',
      kind: account?.kind ?? 'bank',
      currency: account?.currency ?? baseCurrency,
      balance: '',
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty || groupId !== initialGroupId);

  /** Also leaves the account's detail screen, from which the editor was opened. */
  function returnToAccounts(message: string, undo: () => Promise<void>): void {
    leaveScreen();
    navigation.navigate('Tabs', {
      screen: 'AccountsTab',
      params: { screen: 'Accounts', pop: true },
    });
    offerUndo(message, undo);
  }

  function archiveAccount({ id: accountId, name }: Account): void {
    const onSuccess = () =>
      returnToAccounts(t('accounts.form.archived', { name }), () =>
        archival.mutateAsync({ accountId, archived: false }),
      );
    archival.mutate({ accountId, archived: true }, { onSuccess });
  }

  async function offerArchival(usedAccount: Account): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('accounts.form.inUseTitle'),
      message: t('accounts.form.inUseMessage'),
      confirmLabel: t('accounts.form.archiveInstead'),
    });
    if (isConfirmed) {
      archiveAccount(usedAccount);
    }
  }

  function deleteAccount(target: Account): void {
    deletion.mutate(target.id, {
      async onSuccess(outcome) {
        if (outcome === 'deleted') {
          returnToAccounts(t('accounts.form.deleted', { name: target.name }), () =>
            restoration.mutateAsync(target.id),
          );
        } else if (target.archived) {
          showToast({ message: t('accounts.form.inUseWhileArchived') });
        } else {
          await offerArchival(target);
        }
      },
    });
  }

  return {
    control: form.control,
    groupId,
    error: saving.error ?? archival.error ?? deletion.error,
    isSaving: saving.isPending || saving.isSuccess,
    selectGroup,
    archiveAccount,
    deleteAccount,
    submitForm: form.handleSubmit(output =>
      saving.mutate(
        { accountId: account?.id, values: { ...output, groupId } },
        { onSuccess: leaveScreen },
      ),
    ),
  };
}
