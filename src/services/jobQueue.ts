import { callFunction } from '../cloud/callFunction';
import { MAX_AI_CATEGORY_COUNT } from '../domain/ai/limits';
import { parseReceiptContract, type ParseResponse, parseVoiceContract } from '../domain/ai/parsing';
import { applyFailure, isJobWaiting, type PendingJob } from '../domain/ai/pendingJob';
import { listSelectableCategories } from '../domain/categoryTree';
import type { Unsubscribe } from '../domain/emitter';
import { AppError, getErrorCode } from '../domain/errors';
import type { Clock } from '../platform/Clock';
import { listCategories } from '../repositories/categoryRepository';
import { listUnfinishedJobs, updateJob } from '../repositories/pendingJobRepository';
import { findMediaBase64, findOwnKey } from './aiData';
import { removeUnusedMedia } from './pendingJobs';
import { getProfile, type Session } from './session';
import { startTriggeredTask } from './triggeredTask';

const CONTRACTS = { voice: parseVoiceContract, receipt: parseReceiptContract };
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

async function parseMedia(session: Session, job: PendingJob): Promise<ParseResponse> {
  const mediaBase64 = await findMediaBase64(session, job.payloadPath);
  if (mediaBase64 === null) {
    throw new AppError('mediaMissing', `MediaStore has no file ${job.payloadPath}`);
  }
  const categories = listSelectableCategories(await listCategories(session.database));
  return callFunction(session.cloud, CONTRACTS[job.kind], {
    mediaBase64,
    captureDate: job.captureDate,
    baseCurrency: (await getProfile(session)).baseCurrency,
    categories: categories
      .slice(0, MAX_AI_CATEGORY_COUNT)
      .map(({ id, name, kind }) => ({ id, name, kind })),
    ownKey: await findOwnKey(session),
  });
}

/** Makes one attempt and returns the job's new state. */
async function runJob(session: Session, job: PendingJob): Promise<PendingJob> {
  async function saveJob(updatedJob: PendingJob): Promise<PendingJob> {
    await session.database.transact(writer => updateJob(writer, updatedJob));
    return updatedJob;
  }
  // Each commit triggers the queue, so this one would repeat a job whose outcome cannot be stored.
  if (job.status !== 'running') {
    await saveJob({ ...job, status: 'running' });
  }
  try {
    const result = await parseMedia(session, job);
    return await saveJob({ ...job, status: 'done', errorCode: null, result });
  } catch (error) {
    return saveJob(applyFailure(job, getErrorCode(error)));
  }
}

/** Resolves after `delayMs`, or earlier when `signal` aborts. */
function waitForRetry(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const cancelTimer = clock.startTimer(finishWait, delayMs);
    signal.addEventListener('abort', finishWait);
    function finishWait(): void {
      cancelTimer();
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}

/**
 * Runs one job at a time, newest first, because the user may be waiting for that one. A job that
 * is still `running` here was interrupted by a restart.
 */
async function runWaitingJobs(session: Session, signal: AbortSignal): Promise<void> {
  const { clock, isOnline } = session.platform;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  while (isOnline.getValue() && !signal.aborted) {
    const job = (await listUnfinishedJobs(session.database)).find(isJobWaiting);
    if (!job) {
      return;
    }
    if (isJobWaiting(await runJob(session, job))) {
      await waitForRetry(clock, retryDelayMs, signal);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }
}

export function startJobQueue(session: Session): Unsubscribe {
  return startTriggeredTask(
    session,
    { tableNames: ['pending_jobs'], onOnline: true, onForeground: true },
    signal => runWaitingJobs(session, signal),
  );
}

export function startMediaCleanup(session: Session): Unsubscribe {
  return startTriggeredTask(session, { onForeground: true }, () => removeUnusedMedia(session));
}
