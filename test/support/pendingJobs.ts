import { FULL_CROP_AREA } from '../../src/domain/ai/crop';
import { EMPTY_FIELDS, type ParsedFields } from '../../src/domain/ai/parsing';
import type { PendingJob } from '../../src/domain/ai/pendingJob';
import { updateJob } from '../../src/repositories/pendingJobRepository';
import { enqueueReceipt } from '../../src/services/pendingJobs';
import type { Session } from '../../src/services/session';

/** Returns a result in which only `fields` were read. */
export function createResult(fields: Partial<ParsedFields>, transcript: string | null = null) {
  return { fields: { ...EMPTY_FIELDS, ...fields }, transcript };
}

/** Stores a receipt job with its photo, in the state that `changes` gives. */
export async function addReceiptJob(
  session: Session,
  changes: Partial<PendingJob> = {},
): Promise<PendingJob> {
  const photo = { uri: 'file:///receipt.jpg', width: 900, height: 1200 };
  const job = {
    ...(await enqueueReceipt(session, { photo, cropArea: FULL_CROP_AREA })),
    ...changes,
  };
  await session.database.transact(writer => updateJob(writer, job));
  return job;
}
