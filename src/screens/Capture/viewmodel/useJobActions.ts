import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useErrorToast } from '../../../components/ToastProvider';
import type { PendingJob } from '../../../domain/ai/pendingJob';
import { useDiscardJob, useRetryJob } from '../../../hooks/pendingJobs';

export function useJobActions(job: PendingJob, onDiscarded?: () => void) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();
  const retrying = useRetryJob();
  const discarding = useDiscardJob();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('capture.job.discardTitle'),
      message: t('capture.job.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discarding.mutateAsync(job).then(onDiscarded, showError);
    }
  }

  return { retryJob: () => retrying.mutate(job, { onError: showError }), confirmDiscard };
}
