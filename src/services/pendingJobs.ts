import { toPixelCrop, type CropArea } from '../domain/ai/crop';
import { MAX_MEDIA_BYTES } from '../domain/ai/limits';
import type { JobKind, PendingJob } from '../domain/ai/pendingJob';
import { DAY_MS } from '../domain/dates';
import { AppError } from '../domain/errors';
import { createRandomId } from '../domain/ids';
import type { Photo } from '../platform/PhotoPicker';
import {
  deleteJob,
  listJobsWithUnusedMedia,
  storeJob,
  updateJob,
} from '../repositories/pendingJobRepository';
import { removeMedia, storeMedia } from './aiData';
import { getToday, type Session } from './session';

const FILE_EXTENSIONS = { voice: 'm4a', receipt: 'jpg' };

/** A deleted transaction can be restored, so its photo is kept for 30 days. */
const DELETED_PHOTO_RETENTION_MS = 30 * DAY_MS;

async function enqueueJob(session: Session, kind: JobKind, bytes: Uint8Array): Promise<PendingJob> {
  if (bytes.length > MAX_MEDIA_BYTES[kind]) {
    throw new AppError(
      'mediaTooLarge',
      `${kind} has ${bytes.length} bytes; the limit is ${MAX_MEDIA_BYTES[kind]}`,
    );
  }
  const id = createRandomId();
  const job: PendingJob = {
    id,
    kind,
    payloadPath: `${id}.${FILE_EXTENSIONS[kind]}`,
    status: 'queued',
    attempts: 0,
    capturedAt: session.platform.clock.getTime(),
    captureDate: getToday(session),
    errorCode: null,
    result: null,
  };
  // The file is written first, so a stored job always has its media.
  await storeMedia(session, job.payloadPath, bytes);
  await session.database.transact(writer => storeJob(writer, job));
  return job;
}

export function enqueueRecording(session: Session, audio: Uint8Array): Promise<PendingJob> {
  return enqueueJob(session, 'voice', audio);
}

export async function enqueueReceipt(
  session: Session,
  { photo, cropArea }: { photo: Photo; cropArea: CropArea },
): Promise<PendingJob> {
  const image = await session.platform.photoPicker.cropPhoto(photo, toPixelCrop(cropArea, photo));
  return enqueueJob(session, 'receipt', image);
}

/** Queues a failed job again, with all its attempts. */
export function retryJob({ database }: Session, job: PendingJob): Promise<void> {
  return database.transact(writer =>
    updateJob(writer, { ...job, status: 'queued', attempts: 0, errorCode: null }),
  );
}

export async function discardJob(session: Session, job: PendingJob): Promise<void> {
  await removeMedia(session, job.payloadPath);
  await session.database.transact(writer => deleteJob(writer, job.id));
}

/** Removes the recordings of saved transactions and the photos that no transaction shows. */
export async function removeUnusedMedia(session: Session): Promise<void> {
  const deletedBeforeMs = session.platform.clock.getTime() - DELETED_PHOTO_RETENTION_MS;
  for (const job of await listJobsWithUnusedMedia(session.database, deletedBeforeMs)) {
    await discardJob(session, job);
  }
}
