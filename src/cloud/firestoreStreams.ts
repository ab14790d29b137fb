/** Reads and writes with the lite SDK, which has no cache and no write queue. */
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  type Query,
  query,
  runTransaction,
  setLogLevel,
  startAfter,
} from 'firebase/firestore/lite';
import { AppError, type ErrorCode } from '../domain/errors';
import type { Cloud } from './Cloud';
import type { CloudDocument, StreamClient } from './CloudStore';

/** The SDK reports a network failure as `unknown` or `unavailable`. */
const ERROR_CODE_BY_FIRESTORE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'syncRefused',
  'invalid-argument': 'syncRefused',
  'failed-precondition': 'syncRefused',
  'already-exists': 'syncRefused',
  unauthenticated: 'signInRequired',
  'auth/user-token-expired': 'signInRequired',
  'auth/user-disabled': 'signInRequired',
  'auth/network-request-failed': 'offline',
  unknown: 'offline',
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
};

async function sendRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof FirebaseError)) {
      throw error;
    }
    const code = ERROR_CODE_BY_FIRESTORE_CODE[error.code] ?? 'providerUnavailable';
    throw new AppError(code, `Firestore request failed with ${error.code}`, error);
  }
}

async function runQuery(documentQuery: Query): Promise<CloudDocument[]> {
  const { docs } = await sendRequest(getDocs(documentQuery));
  return docs.map(snapshot => ({ id: snapshot.id, data: snapshot.data() }));
}

export function createStreamClient({ app }: Cloud): StreamClient {
  const firestore = getFirestore(app);
  // The warning about a failed request prints its documents, which hold the user's amounts.
  setLogLevel('error');
  return {
    async readDocument(path) {
      return (await sendRequest(getDoc(doc(firestore, path)))).data() ?? null;
    },

    listDocuments: collectionPath => runQuery(collection(firestore, collectionPath)),

    readRecords: (streamPath, { sequence, recordId }, maxCount) =>
      runQuery(
        query(
          collection(firestore, streamPath, 'records'),
          orderBy('sequence'),
          orderBy(documentId()),
          recordId === null ? startAfter(sequence) : startAfter(sequence, recordId),
          limit(maxCount),
        ),
      ),

    commitRecords: (streamPath, head, records) =>
      sendRequest(
        runTransaction(
          firestore,
          async transaction => {
            const headReference = doc(firestore, streamPath);
            const storedSequence = (await transaction.get(headReference)).get('sequence') ?? 0;
            if (storedSequence !== head.sequence - 1) {
              throw new AppError(
                'syncRefused',
                `Head sequence ${storedSequence} does not precede ${head.sequence}`,
              );
            }
            transaction.set(headReference, head);
            for (const { id, data } of records) {
              transaction.set(doc(headReference, 'records', id), data);
            }
          },
          // A retry must pull first, so the engine retries and the SDK does not.
          { maxAttempts: 1 },
        ),
      ),
  };
}
