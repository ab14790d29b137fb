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
  await session.platform.databaseFiles.remove(getDatabaseFileName(session.userId));
  // `ACCOUNT_DELETED_ENTRY` goes last, so that an interrupted wipe is offered again.
  await session.storage.clear();
}
