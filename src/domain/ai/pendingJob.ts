import { z } from 'zod';
import { ERROR_CODES, type ErrorCode } from '../errors';
import { dateSchema, idSchema, timestampSchema } from '../records/fields';
import type { TransactionDraft } from '../transactionDraft';
import { MAX_JOB_ATTEMPT_COUNT } from './limits';
import { type ParsedFields, parseResponseSchema } from './parsing';

/** A recording or receipt photo on its way to becoming the transaction with the same `id`. */
export const pendingJobSchema = z.object({
  id: idSchema,
  kind: z.enum(['voice', 'receipt']),
  /** The file name in the user's media directory. */
  payloadPath: z.string(),
  status: z.enum(['queued', 'running', 'done', 'failed']),
  /** The number of failed attempts. */
  attempts: z.int(),
  capturedAt: timestampSchema,
  captureDate: dateSchema,
  /** The cause of the latest failure. */
  errorCode: z.enum(ERROR_CODES).nullable(),
  result: parseResponseSchema.nullable(),
});
export type PendingJob = z.infer<typeof pendingJobSchema>;
export type JobKind = PendingJob['kind'];

/** Failures that the next attempt may not have. Any other fails the job at once. */
const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = [
  'unknown',
  'timeout',
  'providerUnavailable',
  'storeUnavailable',
  'aiIncomplete',
  'aiUnreadable',
];

/** Returns `job` after an attempt that failed with `errorCode`. Being offline uses no attempt. */
export function applyFailure(job: PendingJob, errorCode: ErrorCode): PendingJob {
  if (errorCode === 'offline') {
    return { ...job, status: 'queued', errorCode };
  }
  const attempts = job.attempts + 1;
  const isRetried = TRANSIENT_ERROR_CODES.includes(errorCode) && attempts < MAX_JOB_ATTEMPT_COUNT;
  return { ...job, status: isRetried ? 'queued' : 'failed', attempts, errorCode };
}

export function isJobWaiting({ status }: PendingJob): boolean {
  return status === 'queued' || status === 'running';
}

/** The origin of a draft in the transaction editor. */
export interface DraftCapture {
  /** The id under which the editor saves the transaction, which finishes the job. */
  jobId: string;
  aiFieldNames: (keyof ParsedFields)[];
  transcript: string | null;
  isAmountMissing: boolean;
}

/** A job without a result, or whose result has no amount, gives a draft without AI fields. */
export function createCapturedDraft(job: PendingJob): {
  draft: TransactionDraft;
  capture: DraftCapture;
} {
  const { result } = job;
  const aiEntries = result?.fields.amount
    ? Object.entries(result.fields).filter(([, value]) => value !== null)
    : [];
  return {
    draft: {
      source: job.kind,
      date: job.captureDate,
      receiptFile: job.kind === 'receipt' ? job.payloadPath : null,
      ...Object.fromEntries(aiEntries),
    },
    capture: {
      jobId: job.id,
      aiFieldNames: aiEntries.map(([fieldName]) => fieldName as keyof ParsedFields),
      transcript: result?.transcript ?? null,
      isAmountMissing: result?.fields.amount === null,
    },
  };
}
