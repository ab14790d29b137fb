/**
 * A job is finished once a transaction with its id exists, so one commit saves the transaction and
 * finishes the job. The row of a finished job stays for as long as its photo is attached.
 */
import type { SqlReader, SqlWriter } from '../database/Database';
import { type PendingJob, pendingJobSchema } from '../domain/ai/pendingJob';
import type { SqlValue } from '../platform/SqlDatabase';
import { decodeRow, encodeRecord, listColumns } from './columns';
import { upsertRows } from './sql';

const COLUMNS = listColumns(pendingJobSchema.shape);

async function selectJobs(reader: SqlReader, clauses: string, parameters: SqlValue[] = []) {
  const rows = await reader.query(`SELECT job.* FROM pending_jobs AS job ${clauses}`, parameters);
  return rows.map(row => decodeRow<PendingJob>(COLUMNS, row));
}

/** Newest first. */
export function listUnfinishedJobs(reader: SqlReader): Promise<PendingJob[]> {
  return selectJobs(
    reader,
    `WHERE is_attached = 0 AND NOT EXISTS (SELECT 1 FROM transactions WHERE id = job.id)
     ORDER BY captured_at DESC, rowid DESC`,
  );
}

/** Returns the finished jobs whose transaction has no photo or was deleted before `deletedBeforeMs`. */
export function listJobsWithUnusedMedia(
  reader: SqlReader,
  deletedBeforeMs: number,
): Promise<PendingJob[]> {
  return selectJobs(
    reader,
    `CROSS JOIN transactions USING (id)
     WHERE is_attached = 0 AND (receipt_file IS NULL OR (deleted = 1 AND updated_at < ?))`,
    [deletedBeforeMs],
  );
}

export function storeJob(writer: SqlWriter, job: PendingJob): Promise<void> {
  const columnNames = COLUMNS.map(column => column.columnName);
  return upsertRows(writer, { tableName: 'pending_jobs', columnNames, keyColumnNames: ['id'] }, [
    encodeRecord(COLUMNS, job),
  ]);
}

/** Does nothing when the job was discarded in the meantime. */
export async function updateJob(writer: SqlWriter, job: PendingJob): Promise<void> {
  const storedJobs = await selectJobs(writer, 'WHERE id = ?', [job.id]);
  if (storedJobs.length > 0) {
    await storeJob(writer, job);
  }
}

export function deleteJob(writer: SqlWriter, jobId: string): Promise<void> {
  return writer.execute('DELETE FROM pending_jobs WHERE id = ?', [jobId]);
}
