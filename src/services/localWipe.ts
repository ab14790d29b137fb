import { getDatabaseFileName } from '../database/openDatabase';
import { removeAiData } from './aiData';
import { removeExportedFiles } from './export';
import { closeSession, type Session } from './session';

/** Removes what one feature keeps outside the database and `UserStorage`; both are still open. */
type WipeStep = (session: Session) => Promise<void>;

const WIPE_STEPS: readonly WipeStep[] = [removeAiData, removeExportedFiles];

/** Closes `session` and removes everything that this phone holds of its user. */
export async function wipeLocalData(session: Session): Promise<void> {
  for (const runStep of WIPE_STEPS) {
    await runStep(session);
  }
  await closeSession(session);
  // The cursors go before the records: a cursor without its records would skip them in a restore.
  await session.storage.clear();
  await session.platform.databaseFiles.remove(getDatabaseFileName(session.userId));
}
