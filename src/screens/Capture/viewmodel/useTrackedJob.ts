import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { createCapturedDraft, type PendingJob } from '../../../domain/ai/pendingJob';
import { usePendingJobs } from '../../../hooks/pendingJobs';

/** Follows the job that a capture screen queued, and replaces the screen with its finished draft. */
export function useTrackedJob(jobId: string | undefined) {
  const navigation = useNavigation();
  const { data: jobs = [] } = usePendingJobs();
  const job = jobs.find(({ id }) => id === jobId);

  /** Opens a blank editor when `draftJob` is undefined. */
  const openEditor = useCallback(
    (draftJob: PendingJob | undefined) =>
      navigation.dispatch(
        StackActions.replace('TransactionEditor', draftJob && createCapturedDraft(draftJob)),
      ),
    [navigation],
  );

  useEffect(() => {
    if (job?.status === 'done') {
      openEditor(job);
    }
  }, [job, openEditor]);

  return { job, jobs, openEditor };
}
