import type {
  CloudDocument,
  CloudStore,
  DocumentData,
  PathListener,
} from '../../src/cloud/CloudStore';
import { AppError } from '../../src/domain/errors';
import { compareStrings } from '../../src/domain/text';

function getSequence({ data }: CloudDocument): number {
  return Number(data.sequence);
}

/**
 * An in-memory model of streams, for tests of the engine that need exact faults or thousands of
 * cycles. test/emulator/ runs the same engine against Firestore.
 */
export function createFakeCloudStore(userId: string) {
  const dataByPath = new Map<string, DocumentData>();
  const listeners = new Set<PathListener & { path: string }>();

  async function listDocuments(collectionPath: string): Promise<CloudDocument[]> {
    return [...dataByPath]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
      .map(([path, data]) => ({ id: path.slice(collectionPath.length + 1), data }));
  }

  const store = {
    dataByPath,
    listeners,
    /** Replace it to make the rules deny a record. */
    isRefused: (_document: CloudDocument): boolean => false,
    getUserId: async (): Promise<string | null> => userId,
    isAccountDeleted: async (): Promise<boolean> => false,
    readDocument: async (path: string) => dataByPath.get(path) ?? null,
    listDocuments,
    reconnectListeners: async () => {},
  };

  const streamMethods: Pick<CloudStore, 'readRecords' | 'commitRecords' | 'watchPath'> = {
    async readRecords(streamPath, { sequence, recordId }, limit) {
      return (await listDocuments(`${streamPath}/records`))
        .filter(
          record =>
            getSequence(record) > sequence ||
            (getSequence(record) === sequence && recordId !== null && record.id > recordId),
        )
        .sort(
          (left, right) =>
            getSequence(left) - getSequence(right) || compareStrings(left.id, right.id),
        )
        .slice(0, limit);
    },
    async commitRecords(streamPath, head, records) {
      const storedSequence = dataByPath.get(streamPath)?.sequence ?? 0;
      if (storedSequence !== head.sequence - 1 || records.some(store.isRefused)) {
        throw new AppError('syncRefused', `Commit ${head.sequence} is denied`);
      }
      dataByPath.set(streamPath, head);
      records.forEach(({ id, data }) => dataByPath.set(`${streamPath}/records/${id}`, data));
      listeners.forEach(listener => listener.path === streamPath && listener.onChange());
    },
    watchPath(path, listener) {
      const entry = { ...listener, path };
      listeners.add(entry);
      queueMicrotask(() => listener.onConnectionChange(true));
      return () => listeners.delete(entry);
    },
  };

  return Object.assign(store, streamMethods) satisfies CloudStore;
}
