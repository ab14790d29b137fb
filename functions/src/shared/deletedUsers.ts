import { FieldValue, getFirestore } from 'firebase-admin/firestore';

function getDeletionMarker(userId: string) {
  return getFirestore().doc(`deleted_users/${userId}`);
}

export async function isUserDeleted(userId: string): Promise<boolean> {
  return (await getDeletionMarker(userId).get()).exists;
}

/** Returns the epoch that the personal stream of a deleted user had, if there was one. */
export async function findDeletedEpoch(userId: string): Promise<string | null> {
  return (await getDeletionMarker(userId).get()).get('epoch') ?? null;
}

/** Keeps an existing marker, because the stream is gone when a deletion is repeated. */
export function markUserDeleted(userId: string): Promise<void> {
  const firestore = getFirestore();
  const reference = getDeletionMarker(userId);
  return firestore.runTransaction(async transaction => {
    if (!(await transaction.get(reference)).exists) {
      const head = await transaction.get(firestore.doc(`users/${userId}`));
      const epoch = head.get('epoch') ?? null;
      transaction.create(reference, { deleted_at: FieldValue.serverTimestamp(), epoch });
    }
  });
}
