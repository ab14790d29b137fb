import { z } from 'zod';
import type { CloudDocument } from '../cloud/CloudStore';
import { AppError } from '../domain/errors';
import { type Cursor, INITIAL_CURSOR } from '../repositories/cursorRepository';
import { decodeDocument, hasNewerSchema } from './recordDocument';
import { storeCursor, type StreamContext } from './streamContext';
import type { SyncStream } from './syncSource';

export const PULL_PAGE_SIZE = 250;

const headSchema = z.object({ epoch: z.string().nullable(), sequence: z.int() });
const MISSING_HEAD = { epoch: null, sequence: 0 };

async function mergePage(
  { session }: StreamContext,
  stream: SyncStream,
  documents: readonly CloudDocument[],
): Promise<void> {
  if (documents.some(hasNewerSchema)) {
    throw new AppError('appOutdated', 'A pulled record has a newer schema_version');
  }
  const invalidIds: string[] = [];
  const records = documents.flatMap(cloudDocument => {
    try {
      return decodeDocument(cloudDocument, stream.schemaByEntity);
    } catch (error) {
      session.platform.crashReporter.reportError(error);
      invalidIds.push(cloudDocument.id);
      return [];
    }
  });
  await session.database.transact(async writer => {
    await stream.mergeRecords(writer, records);
    await stream.removeRecords?.(writer, invalidIds);
  });
}

/** Merges every record after `startCursor` and returns the cursor at the head. */
export async function pullStream(
  context: StreamContext,
  stream: SyncStream,
  startCursor: Cursor,
): Promise<Cursor> {
  const { client, session } = context;
  const head = headSchema.parse((await client.readDocument(stream.path)) ?? MISSING_HEAD);
  let cursor = startCursor;

  const hasLostData = head.epoch !== cursor.epoch || head.sequence < cursor.sequence;
  if (cursor.epoch !== null && hasLostData) {
    await session.database.transact(writer => stream.resetRecords(writer));
    cursor = { ...INITIAL_CURSOR, isRestored: cursor.isRestored };
    await storeCursor(context, stream.path, cursor);
  }

  let recordCount = 0;
  while (cursor.sequence < head.sequence || cursor.recordId !== null) {
    const documents = await client.readRecords(stream.path, cursor, PULL_PAGE_SIZE);
    await mergePage(context, stream, documents);
    const lastDocument = documents[documents.length - 1];
    const sequence = Number(lastDocument?.data.sequence ?? cursor.sequence);
    // A short page is the end of a consistent snapshot, which can be newer than `head`.
    const position =
      lastDocument && documents.length === PULL_PAGE_SIZE
        ? { sequence, recordId: lastDocument.id }
        : { sequence: Math.max(sequence, head.sequence), recordId: null };
    cursor = { ...cursor, ...position, epoch: head.epoch };
    await storeCursor(context, stream.path, cursor);
    recordCount += documents.length;
    if (!cursor.isRestored) {
      context.onRestoreProgress(stream.path, { recordCount, fraction: sequence / head.sequence });
    }
    await session.platform.clock.yieldToUi();
  }

  if (!cursor.isRestored) {
    cursor = { ...cursor, isRestored: true };
    await storeCursor(context, stream.path, cursor);
  }
  return cursor;
}
