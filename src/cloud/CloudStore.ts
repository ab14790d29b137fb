import type { Unsubscribe } from '../domain/emitter';

export type DocumentData = Record<string, unknown>;

export interface CloudDocument {
  id: string;
  data: DocumentData;
}

/** The document at a stream's path. */
export type StreamHead = {
  /** Is chosen when the stream is created, so a stream that was recreated is recognized. */
  epoch: string;
  /** The number of commits. */
  sequence: number;
};

/** A position in the order `(sequence, id)`. A null `recordId` is the end of `sequence`. */
export interface StreamPosition {
  sequence: number;
  recordId: string | null;
}

export interface PathListener {
  onChange(): void;
  onConnectionChange(isConnected: boolean): void;
  /** The server has ended the subscription. */
  onError(): void;
}

/** Reads from the server, never from a cache. A denied request rejects with `syncRefused`. */
export interface DocumentReader {
  readDocument(path: string): Promise<DocumentData | null>;
  listDocuments(collectionPath: string): Promise<CloudDocument[]>;
}

export interface StreamClient extends DocumentReader {
  readRecords(streamPath: string, after: StreamPosition, limit: number): Promise<CloudDocument[]>;
  /**
   * Stores `head` and `records` atomically. Rejects with `syncRefused` when the rules deny a
   * document or the stored head is not the predecessor of `head`. After any other rejection the
   * commit may have been stored.
   */
  commitRecords(streamPath: string, head: StreamHead, records: CloudDocument[]): Promise<void>;
}

/** Everything that sync needs from Firebase. Every rejection is an `AppError`. */
export interface CloudStore extends StreamClient {
  /** Waits until Authentication has restored its session. */
  getUserId(): Promise<string | null>;
  /** `epoch` is that of the user's personal stream; null if this device has never synced. */
  isAccountDeleted(userId: string, epoch: string | null): Promise<boolean>;
  /** `path` is a document or a collection. */
  watchPath(path: string, listener: PathListener): Unsubscribe;
  /** Replaces the connection of the listeners, which can die without an error. */
  reconnectListeners(): Promise<void>;
}

/** Any other path is a collection. */
export function isDocumentPath(path: string): boolean {
  return path.split('/').length % 2 === 0;
}
