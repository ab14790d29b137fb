/** The AI data that is kept outside the database, per user: media files and the user's own key. */
import { toBase64 } from '@exodus/bytes/base64.js';
import { toStorageError } from '../domain/errors';
import type { Session } from './session';

/** `receiptFile` can come from another ledger member, so a name must not hold a directory. */
const MEDIA_FILE_NAME = /^[\w-]+\.\w+$/;

function getOwnKeyName(userId: string): string {
  return `ai-key.${userId}`;
}

export function findOwnKey({ platform, userId }: Session): Promise<string | null> {
  return platform.keychain.getSecret(getOwnKeyName(userId));
}

/** A null `ownKey` removes the key. */
export function storeOwnKey({ platform, userId }: Session, ownKey: string | null): Promise<void> {
  return ownKey === null
    ? platform.keychain.removeSecret(getOwnKeyName(userId))
    : platform.keychain.setSecret(getOwnKeyName(userId), ownKey);
}

export async function storeMedia(
  { platform, userId }: Session,
  fileName: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await platform.mediaStore.put(`${userId}/${fileName}`, bytes);
  } catch (error) {
    throw toStorageError(`MediaStore write of ${fileName}`, error);
  }
}

/** Returns null when this device does not have the file. */
export async function findMediaBase64(
  { platform, userId }: Session,
  fileName: string,
): Promise<string | null> {
  const bytes = MEDIA_FILE_NAME.test(fileName)
    ? await platform.mediaStore.get(`${userId}/${fileName}`)
    : null;
  return bytes && toBase64(bytes);
}

export function removeMedia({ platform, userId }: Session, fileName: string): Promise<void> {
  return platform.mediaStore.remove(`${userId}/${fileName}`);
}

export async function removeAiData(session: Session): Promise<void> {
  await storeOwnKey(session, null);
  await session.platform.mediaStore.remove(session.userId);
}
