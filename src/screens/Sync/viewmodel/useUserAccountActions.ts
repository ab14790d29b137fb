import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useDeleteUserAccount, useSignOut, useUnsentChangeCounts } from '../../../hooks/sync';

export function useUserAccountActions() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const unsentCounts = useUnsentChangeCounts();
  const signOut = useSignOut();
  const deletion = useDeleteUserAccount();

  async function confirmSignOut(): Promise<void> {
    const count = (await unsentCounts.refetch()).data?.unsentCount ?? 0;
    const isConfirmed = await requestConfirmation({
      title: t('sync.signOutTitle'),
      message: count > 0 ? t('sync.signOutUnsent', { count }) : t('sync.signOutMessage'),
      confirmLabel: t('sync.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.deleteAccountTitle'),
      message: t('sync.deleteAccountMessage'),
      confirmLabel: t('sync.deleteAccountConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return {
    error: deletion.error ?? signOut.error,
    isDeleting: deletion.isPending,
    confirmSignOut,
    confirmDeletion,
  };
}
