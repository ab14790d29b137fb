/** What a feature implements to take part in sync. */
import type { z } from 'zod';
import type { Cloud } from '../cloud/Cloud';
import type { DocumentReader } from '../cloud/CloudStore';
import type { Database, SqlReader, SqlWriter } from '../database/Database';
import type { Platform } from '../platform/Platform';
import type { RecordWriter } from '../repositories/recordWriter';
import type { UserStorage } from '../repositories/userStorage';

/** The part of a `Session` that sync uses. */
export interface SyncSession {
  userId: string;
  deviceId: string;
  database: Database;
  storage: UserStorage;
  records: RecordWriter;
  platform: Platform;
  cloud: Cloud;
}

/** One version of a record, as it travels between a device and the cloud. */
export interface RecordVersion {
  id: string;
  entity: string;
  version: number;
  updatedAt: number;
  deviceId: string;
  deleted: boolean;
  /** The ChangeLog entry of the edit, if it has one. */
  changeId: string | null;
  /** The camelCase fields of the entity's schema. */
  fields: object;
}

export interface PulledRecord extends RecordVersion {
  sequence: number;
  deviceName: string;
}

export interface StreamOutbox {
  listDirtyRecords(reader: SqlReader, limit: number): Promise<RecordVersion[]>;
  /** Sets `sequence`, and clears `is_dirty` only on rows that are unchanged since they were listed. */
  markPushed(writer: SqlWriter, records: readonly RecordVersion[], sequence: number): Promise<void>;
}

/** A head document and its `records` collection, which exactly one user writes. */
export interface SyncStream {
  /** The path of the head document. */
  path: string;
  /** A pulled record that fails its schema is skipped and reported. */
  schemaByEntity: Record<string, z.ZodType<object>>;
  /** Stores one page. A page can be delivered again after a crash; see `resolveVersion`. */
  mergeRecords(writer: SqlWriter, records: readonly PulledRecord[]): Promise<void>;
  /** Removes the earlier versions of invalid records, which a device that pulls later never sees. */
  removeRecords?(writer: SqlWriter, recordIds: readonly string[]): Promise<void>;
  /**
   * Runs when the cloud has lost the stream's data, before the stream is pulled from its start.
   * The writer marks every row dirty with `sequence` 0; a reader deletes its rows.
   */
  resetRecords(writer: SqlWriter): Promise<void>;
  /** Is absent for a stream that another user writes. */
  outbox?: StreamOutbox;
}

/** `refused`: the rules deny reading the stream. `outdated`: it holds a newer `schema_version`. */
export type StreamOutcome = 'synced' | 'refused' | 'outdated';

/** Is valid for one sync cycle. A network failure rejects, and the engine runs the source again. */
export interface SyncCycle extends DocumentReader {
  session: SyncSession;
  /** Is false when a listener covers `path` or its collection and has reported no change. */
  mayHaveChanged(path: string): boolean;
  /** Pulls and pushes. Makes no request for an unchanged stream without dirty records. */
  syncStream(stream: SyncStream): Promise<StreamOutcome>;
  /** Resets the cursor of a stream. Call it before deleting the stream's rows. */
  dropStream(path: string): Promise<void>;
}

/** A feature's streams and documents. A source that fails does not block the others. */
export interface SyncSource {
  /** Tables with `id`, `is_dirty` and `change_id`, whose edits have ChangeLog entries. */
  changeTableNames: readonly string[];
  /** Returns the documents and collections whose changes start a cycle. Runs after each cycle. */
  listWatchedPaths(session: SyncSession): Promise<string[]>;
  sync(cycle: SyncCycle): Promise<void>;
}
