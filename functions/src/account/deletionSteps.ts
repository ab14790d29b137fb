import { getFirestore } from 'firebase-admin/firestore';
import { deleteLedgerData } from '../ledgers/accountDeletion';
import { deleteUserPurchases } from '../plus';

/** Removes one feature's data of a user. It runs again after a failure, so it is idempotent. */
type DeletionStep = (userId: string) => Promise<void>;

/** Returns a step that deletes the document `collectionName/{userId}` and everything below it. */
function deleteUserDocument(collectionName: string): DeletionStep {
  return userId => {
    const firestore = getFirestore();
    return firestore.recursiveDelete(firestore.collection(collectionName).doc(userId));
  };
}

export const DELETION_STEPS: readonly DeletionStep[] = [
  deleteLedgerData,
  deleteUserDocument('users'),
  deleteUserDocument('quotas'),
  deleteUserPurchases,
];
