import { getErrorCode } from '../domain/errors';
import { createRandomId } from '../domain/ids';
import type { Cursor } from '../repositories/cursorRepository';
import { pullStream } from './pullStream';
import { encodeDocument } from './recordDocument';
import { getDeviceName, storeCursor, type StreamContext } from './streamContext';
import type { RecordVersion, SyncStream } from './syncSource';

export const PUSH_CHUNK_SIZE = 100;

/** Bounds the requests of a cycle in which the cloud refuses every record. */
const MAX_REFUSALS_PER_CYCLE = 20;

/** Returns the dirty records that are not in backoff. */
export async function listDueRecords(
  { session, refusals }: StreamContext,
  { path, outbox }: SyncStream,
  limit: number,
): Promise<RecordVersion[]> {
  const candidateCount = limit + refusals.listRecords().length;
  const records = (await outbox?.listDirtyRecords(session.database, candidateCount)) ?? [];
  return records.filter(record => refusals.isDue(path, record)).slice(0, limit);
}

/** Returns the cursor after the commit, or null when the cloud refuses it. */
async function commitChunk(
  context: StreamContext,
  { path, outbox }: SyncStream,
  cursor: Cursor,
  records: readonly RecordVersion[],
): Promise<Cursor | null> {
  const { client, session, refusals } = context;
  const sequence = cursor.sequence + 1;
  const head = { epoch: cursor.epoch ?? createRandomId(), sequence };
  const deviceName = getDeviceName(session);
  const documents = records.map(record => encodeDocument({ ...record, sequence, deviceName }));
  try {
    await client.commitRecords(path, head, documents);
  } catch (error) {
    if (getErrorCode(error) === 'syncRefused') {
      return null;
    }
    throw error;
  }
  await session.database.transact(async writer => outbox?.markPushed(writer, records, sequence));
  refusals.removeRecords(path, records);
  const nextCursor = { ...cursor, ...head };
  await storeCursor(context, path, nextCursor);
  return nextCursor;
}

/** Sends the due records in chunks. `startCursor` is the result of a pull. */
export async function pushStream(
  context: StreamContext,
  stream: SyncStream,
  startCursor: Cursor,
): Promise<void> {
  let cursor = startCursor;
  let chunkSize = PUSH_CHUNK_SIZE;
  let refusalCount = 0;
  while (refusalCount < MAX_REFUSALS_PER_CYCLE) {
    const records = await listDueRecords(context, stream, chunkSize);
    const [firstRecord] = records;
    if (!firstRecord) {
      return;
    }
    const committedCursor = await commitChunk(context, stream, cursor, records);
    if (committedCursor) {
      cursor = committedCursor;
      chunkSize = Math.min(chunkSize * 2, PUSH_CHUNK_SIZE);
      continue;
    }

    // A concurrent commit and an invalid record are refused alike; only the first moves the head.
    const refusedCursor = cursor;
    cursor = await pullStream(context, stream, cursor);
    if (cursor.sequence !== refusedCursor.sequence || cursor.epoch !== refusedCursor.epoch) {
      continue;
    }
    if (records.length > 1) {
      chunkSize = Math.ceil(records.length / 2);
    } else {
      context.refusals.addRecord(stream.path, firstRecord);
      refusalCount++;
    }
  }
}
