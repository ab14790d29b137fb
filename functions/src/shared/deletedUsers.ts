import { FieldValue, getFirestore } from 'firebase-admin/firestore';

function getDeletionMarker(userId: string) {
  return getFirestore().doc(`deleted_users/${userId}`);
}

export async function markUserDeleted(userId: string): Promise<void> {
  await getDeletionMarker(userId).set({ deleted_at: FieldValue.serverTimestamp() });
}

export async function isUserDeleted(userId: string): Promise<boolean> {
  return (await getDeletionMarker(userId).get()).exists;
}
