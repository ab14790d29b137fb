import type { SqlReader } from './Database';

const DEFAULT_WAL_PAGE_COUNT = 1000;
/** About 40 MB. */
const BULK_WAL_PAGE_COUNT = 10_000;

/**
 * Each chunk of a bulk write changes most of the same index pages, and by default each commit also
 * copies them from the WAL to the database file. This copies them once per several chunks. Commits
 * stay durable. The limit is not raised for good, because a start after a kill reads the whole WAL.
 */
export async function deferCheckpoints(
  database: SqlReader,
  writeChunks: () => Promise<void>,
): Promise<void> {
  await database.query(`PRAGMA wal_autocheckpoint = ${BULK_WAL_PAGE_COUNT}`);
  try {
    await writeChunks();
  } finally {
    await database.query(`PRAGMA wal_autocheckpoint = ${DEFAULT_WAL_PAGE_COUNT}`);
    // A checkpoint that fails, as on a full disk, loses nothing, and the next commit repeats it.
    await database.query('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
  }
}
