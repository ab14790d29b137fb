import { getAuthUserId } from '../cloud/authentication';
import { callFunction } from '../cloud/callFunction';
import { deleteAccountContract } from '../domain/accountContracts';
import { AppError, getErrorCode } from '../domain/errors';
import { requireConnection } from '../platform/connectivity';
import { ACCOUNT_DELETED_ENTRY } from '../repositories/accountDeletionFlag';
import type { Session } from './session';

async function requestDeletion({ cloud, platform, userId }: Session): Promise<void> {
  requireConnection(platform, deleteAccountContract.name);
  if ((await getAuthUserId(cloud)) !== userId) {
    throw new AppError('signInRequired', 'The Auth user is not the user of the open database');
  }
  await callFunction(cloud, deleteAccountContract, {});
}

/** Deletes the user's cloud data and Auth user, or finishes a deletion that has started. */
export async function deleteCloudAccount(session: Session): Promise<void> {
  session.sync.stop();
  try {
    await requestDeletion(session);
  } catch (error) {
    // After a finished deletion the Auth session ends, and nothing is left to request.
    const isFinished =
      getErrorCode(error) === 'signInRequired' &&
      (await session.storage.read(ACCOUNT_DELETED_ENTRY));
    if (!isFinished) {
      session.sync.start();
      throw error;
    }
  }
  await session.storage.write(ACCOUNT_DELETED_ENTRY, true);
}
