import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import { accountStatusContract, deleteAccountContract } from '../../../src/domain/accountContracts';
import { type CallContext, defineCallable } from '../shared/callable';
import { findDeletedEpoch, isUserDeleted, markUserDeleted } from '../shared/deletedUsers';
import { DELETION_STEPS } from './deletionSteps';

/** A large account outlasts the client's timeout; the function then finishes on its own. */
const DELETION_TIMEOUT_SECONDS = 540;

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}

/**
 * The marker is first, so that no device can upload during the deletion. The Auth user is last, so
 * that the user can sign in and repeat a deletion that failed.
 */
async function deleteUserData(_request: object, { userId }: CallContext) {
  await markUserDeleted(userId);
  for (const runStep of DELETION_STEPS) {
    await runStep(userId);
  }
  await deleteAuthUser(userId);
  return {};
}

async function getAccountStatus({ auth, data }: CallableRequest) {
  const request = accountStatusContract.requestSchema.safeParse(data);
  if (!request.success) {
    throw new HttpsError('invalid-argument', 'Invalid userId or epoch', { code: 'invalidInput' });
  }
  const { userId, epoch } = request.data;
  if (auth?.uid === userId) {
    return { isDeleted: await isUserDeleted(userId) };
  }
  return { isDeleted: epoch !== null && epoch === (await findDeletedEpoch(userId)) };
}

export const deleteAccount = defineCallable(deleteAccountContract, deleteUserData, {
  allowsDeletedUser: true,
  timeoutSeconds: DELETION_TIMEOUT_SECONDS,
});

export const accountStatus = onCall(getAccountStatus);
