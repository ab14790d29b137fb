import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useRetrySync, useSyncState } from '../../hooks/sync';
import { useCountOptions } from '../shared/useCountOptions';
import { GateLayout } from './components/GateLayout';
import { useSyncSummary } from './viewmodel/useSyncSummary';

/** Shows the first pull on a phone. Skipping is safe: the pull continues and loses no local edit. */
export function RestoreScreen({ onSkip }: { onSkip(): void }) {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const { restoreProgress } = useSyncState();
  const { kind, icon, title, message, action } = useSyncSummary();
  const retry = useRetrySync();
  const skipButton = <Button variant="text" label={t('sync.restore.skip')} onPress={onSkip} />;

  if (kind === 'offline' || kind === 'unreachable') {
    return (
      <GateLayout footer={skipButton}>
        <EmptyState
          icon={icon}
          title={t('sync.restore.pausedTitle')}
          message={t('sync.restore.pausedMessage')}
          action={{ label: t('common.retry'), isLoading: retry.isPending, onPress: retry.mutate }}
        />
      </GateLayout>
    );
  }
  if (kind === 'signInRequired' || kind === 'appOutdated') {
    return (
      <GateLayout footer={skipButton}>
        <EmptyState icon={icon} title={title} message={message} action={action} />
      </GateLayout>
    );
  }
  if (!restoreProgress) {
    return (
      <GateLayout footer={null}>
        <EmptyState
          icon="cloud-search-outline"
          title={t('sync.restore.checkingTitle')}
          message={t('sync.restore.checkingMessage')}
        />
      </GateLayout>
    );
  }
  const { recordCount, fraction } = restoreProgress;
  return (
    <GateLayout footer={skipButton}>
      <EmptyState
        icon="cloud-download-outline"
        title={t('sync.restore.title')}
        message={t('sync.restore.message', getCountOptions(recordCount))}
        progress={fraction}
      />
    </GateLayout>
  );
}
