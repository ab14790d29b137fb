import { ACCOUNT_DELETED_ENTRY } from '../repositories/accountDeletionFlag';
import { getCursorEntry } from '../repositories/cursorRepository';
import { findProfile } from '../repositories/profileRepository';
import { getPersonalStreamPath } from '../sync/personalSource';
import type { Session } from './session';

export function listRestoreStatusKeys({ userId }: Session): string[] {
  return [getCursorEntry(getPersonalStreamPath(userId)).key, ACCOUNT_DELETED_ENTRY.key];
}

export async function getRestoreStatus({ database, storage, userId }: Session) {
  const { isRestored } = await storage.read(getCursorEntry(getPersonalStreamPath(userId)));
  const profile = await findProfile(database);
  // A profile with sequence 0 was created on this phone, so the user has chosen not to wait.
  const isSetUpLocally = profile?.sequence === 0;
  return {
    needsRestore: !isRestored && !isSetUpLocally,
    hasProfile: profile !== null,
    isAccountDeleted: await storage.read(ACCOUNT_DELETED_ENTRY),
  };
}
