import type { Database } from '../database/Database';
import type { ChangeLogEntry } from '../domain/changeLog';
import { createEmitter, type Unsubscribe } from '../domain/emitter';
import type { Platform } from '../platform/Platform';
import { appendChange } from './changeQueue';
import { createRecordBatch, type RecordBatch } from './recordBatch';
import type { UserStorage } from './userStorage';

/** The single write path for user edits. */
export interface RecordWriter {
  /** Commits all edits of `work` or none, and then queues their ChangeLog entries. */
  write<Result>(work: (batch: RecordBatch) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each write that edited a record. */
  onEdit(listener: (entries: readonly ChangeLogEntry[]) => void): Unsubscribe;
}

interface RecordWriterDependencies {
  database: Database;
  storage: UserStorage;
  deviceId: string;
  platform: Pick<Platform, 'clock' | 'crashReporter'>;
}

export function createRecordWriter(dependencies: RecordWriterDependencies): RecordWriter {
  const { database, storage, deviceId, platform } = dependencies;
  const edits = createEmitter<readonly ChangeLogEntry[]>();

  return {
    async write(work) {
      const entries: ChangeLogEntry[] = [];
      const result = await database.transact(sql =>
        work(
          createRecordBatch({
            sql,
            deviceId,
            nowMs: platform.clock.getTime(),
            onChange: entry => entries.push(entry),
          }),
        ),
      );
      for (const entry of entries) {
        // The edit is committed and dirty, so a failed append must not fail the write.
        // `recoverChanges` queues the entry at the next start.
        await appendChange(storage, entry).catch(platform.crashReporter.reportError);
      }
      if (entries.length > 0) {
        edits.emit(entries);
      }
      return result;
    },
    onEdit: edits.subscribe,
  };
}
