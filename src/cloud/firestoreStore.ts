/** Import this module dynamically: evaluating the Firestore SDKs would delay start-up. */
import { accountStatusContract } from '../domain/accountContracts';
import { getAuthUserId } from './authentication';
import { callFunction } from './callFunction';
import type { Cloud } from './Cloud';
import type { CloudStore } from './CloudStore';
import { reconnectListeners, watchPath } from './firestoreListeners';
import { createStreamClient } from './firestoreStreams';

export function createFirestoreStore(cloud: Cloud): CloudStore {
  return {
    ...createStreamClient(cloud),
    getUserId: () => getAuthUserId(cloud),
    isAccountDeleted: async (userId, epoch) =>
      (await callFunction(cloud, accountStatusContract, { userId, epoch })).isDeleted,
    watchPath: (path, listener) => watchPath(cloud, path, listener),
    reconnectListeners: () => reconnectListeners(cloud),
  };
}
