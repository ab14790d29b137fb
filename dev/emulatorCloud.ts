import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import * as firestore from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { type Cloud, createCloud } from '../src/cloud/Cloud';
import { FUNCTIONS_URL, HOST, PORTS, PROJECT_ID } from './settings';

/** Returns the real Firebase clients, connected to the emulators. */
export function createEmulatorCloud(authPersistence: Persistence, appName?: string): Cloud {
  const cloud = createCloud(
    { firebaseOptions: { projectId: PROJECT_ID, apiKey: 'emulator' }, functionsUrl: FUNCTIONS_URL },
    authPersistence,
    appName,
  );
  connectAuthEmulator(cloud.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  firestore.connectFirestoreEmulator(firestore.getFirestore(cloud.app), HOST, PORTS.firestore);
  firestoreLite.connectFirestoreEmulator(
    firestoreLite.getFirestore(cloud.app),
    HOST,
    PORTS.firestore,
  );
  return cloud;
}
