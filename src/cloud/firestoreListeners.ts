/** The only use of the full SDK. Its snapshots are signals; their data is never read. */
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  onSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { Unsubscribe } from '../domain/emitter';
import type { Cloud } from './Cloud';
import { isDocumentPath, type PathListener } from './CloudStore';

/** A lost connection is reported only as a change of `metadata.fromCache`. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function watchPath({ app }: Cloud, path: string, listener: PathListener): Unsubscribe {
  const firestore = getFirestore(app);
  const observer = {
    next({ metadata }: { metadata: SnapshotMetadata }) {
      listener.onConnectionChange(!metadata.fromCache);
      if (!metadata.fromCache) {
        listener.onChange();
      }
    },
    error: () => listener.onError(),
  };
  return isDocumentPath(path)
    ? onSnapshot(doc(firestore, path), LISTEN_OPTIONS, observer)
    : onSnapshot(collection(firestore, path), LISTEN_OPTIONS, observer);
}

export async function reconnectListeners({ app }: Cloud): Promise<void> {
  const firestore = getFirestore(app);
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
