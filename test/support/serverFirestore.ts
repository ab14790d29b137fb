import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
} from 'firebase/firestore/lite';
import { HOST, PORTS, PROJECT_ID } from '../../dev/settings';
import type { TestSession } from './sessions';

/** The emulator's `owner` token has the server's access. */
export const serverFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'server'));
connectFirestoreEmulator(serverFirestore, HOST, PORTS.firestore, { mockUserToken: 'owner' });

export async function listQuotaCounters({ userId }: TestSession) {
  return (await getDocs(collection(serverFirestore, 'quotas', userId, 'counters'))).docs;
}
