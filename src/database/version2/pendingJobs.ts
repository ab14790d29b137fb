const UPDATE_ATTACHMENT = `UPDATE pending_jobs
  SET is_attached = (new.deleted = 0 AND new.receipt_file IS NOT NULL) WHERE id = new.id;`;

/**
 * `is_attached` marks a job whose photo a transaction shows. Those jobs accumulate and need no work,
 * so the index leaves them out. Only the triggers write the column.
 */
export const ATTACHED_JOB_TABLES = [
  'ALTER TABLE pending_jobs ADD COLUMN is_attached INTEGER NOT NULL DEFAULT 0',
  `UPDATE pending_jobs SET is_attached = 1 WHERE EXISTS (SELECT 1 FROM transactions
    WHERE id = pending_jobs.id AND deleted = 0 AND receipt_file IS NOT NULL)`,
  'CREATE INDEX pending_jobs_unattached ON pending_jobs (captured_at) WHERE is_attached = 0',
  `CREATE TRIGGER attachment_after_insert AFTER INSERT ON transactions
    WHEN new.receipt_file IS NOT NULL BEGIN ${UPDATE_ATTACHMENT} END`,
  `CREATE TRIGGER attachment_after_update AFTER UPDATE OF deleted, receipt_file ON transactions
    WHEN ifnull(new.receipt_file, old.receipt_file) IS NOT NULL BEGIN ${UPDATE_ATTACHMENT} END`,
];
