import type { ErrorCode } from './errors';

export interface RestoreProgress {
  /** The records received since the restore started or resumed. */
  recordCount: number;
  /** The share of the cloud's commits that is stored, from 0 to 1. */
  fraction: number;
}

export interface SyncState {
  /** The result of the latest cycle; `starting` before the first one has ended. */
  status: 'starting' | 'synced' | ErrorCode;
  isSyncing: boolean;
  /** Every listener is connected, so changes from other devices arrive at once. */
  isLive: boolean;
  restoreProgress: RestoreProgress | null;
}
