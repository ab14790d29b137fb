import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { HOST, PORTS, PROJECT_ID } from '../../dev/settings';

/** The emulator's `owner` token has the server's access. */
export const serverFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'server'));
connectFirestoreEmulator(serverFirestore, HOST, PORTS.firestore, { mockUserToken: 'owner' });
