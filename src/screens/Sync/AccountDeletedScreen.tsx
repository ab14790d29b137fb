import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { useDeleteUserAccount } from '../../hooks/sync';
import { GateLayout } from './components/GateLayout';

/** Erasing repeats the deletion in the cloud, which also finishes one that was interrupted. */
export function AccountDeletedScreen({ onKeep }: { onKeep(): void }) {
  const { t } = useTranslation();
  const deletion = useDeleteUserAccount();
  return (
    <GateLayout footer={<Button variant="text" label={t('sync.keepLocalData')} onPress={onKeep} />}>
      <EmptyState
        icon="cloud-cancel-outline"
        title={t('sync.summaries.accountDeleted.title')}
        message={t('sync.summaries.accountDeleted.message')}
        action={{
          label: t('sync.eraseLocalData'),
          isLoading: deletion.isPending,
          onPress: deletion.mutate,
        }}
      />
      <ErrorNotice error={deletion.error} />
    </GateLayout>
  );
}
