import { listUnfinishedJobs } from '../repositories/pendingJobRepository';
import { findMediaBase64 } from '../services/aiData';
import { discardJob, enqueueReceipt, enqueueRecording, retryJob } from '../services/pendingJobs';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';

/** The jobs that have not become a transaction, newest first. */
export function usePendingJobs() {
  return useLocalQuery({
    queryKey: ['pendingJobs'],
    tableNames: ['pending_jobs', 'transactions'],
    load: ({ database }) => listUnfinishedJobs(database),
  });
}

/** The data is an image URI, or null when the photo is not on this device. */
export function useReceiptPhoto(receiptFile: string) {
  return useLocalQuery({
    queryKey: ['receiptPhoto', receiptFile],
    async load(session) {
      const photoBase64 = await findMediaBase64(session, receiptFile);
      return photoBase64 && `data:image/jpeg;base64,${photoBase64}`;
    },
  });
}

export function useEnqueueRecording() {
  return useSessionMutation(enqueueRecording);
}

export function useEnqueueReceipt() {
  return useSessionMutation(enqueueReceipt);
}

export function useRetryJob() {
  return useSessionMutation(retryJob);
}

export function useDiscardJob() {
  return useSessionMutation(discardJob);
}
