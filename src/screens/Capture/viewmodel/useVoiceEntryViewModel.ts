import { isJobWaiting } from '../../../domain/ai/pendingJob';
import { useApp, useIsOnline } from '../../../hooks/appContext';
import { useEnqueueRecording } from '../../../hooks/pendingJobs';
import { useRecorder } from './useRecorder';
import { useTrackedJob } from './useTrackedJob';

export function useVoiceEntryViewModel() {
  const { device } = useApp().platform;
  const isOnline = useIsOnline();
  const enqueueing = useEnqueueRecording();
  const recorder = useRecorder(enqueueing.mutate);
  const { job, jobs, openEditor } = useTrackedJob(enqueueing.data?.id);

  return {
    recorderState: recorder.state,
    isOnline,
    job,
    waitingCount: jobs.filter(candidate => candidate.kind === 'voice' && isJobWaiting(candidate))
      .length,
    saveError: enqueueing.error,
    retrySave: () => enqueueing.variables && enqueueing.mutate(enqueueing.variables),
    startRecording() {
      // The previous job goes on in the background and must not interrupt this recording.
      enqueueing.reset();
      void recorder.startRecording();
    },
    finishRecording: recorder.finishRecording,
    openEditor: () => openEditor(job),
    openSettings: () => device.openSettings(),
  };
}
