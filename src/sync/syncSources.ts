import { ledgerSource } from './ledgerSource';
import { personalSource } from './personalSource';
import type { SyncSource } from './syncSource';

/** The sources of each cycle, in order. */
export const SYNC_SOURCES: readonly SyncSource[] = [personalSource, ledgerSource];
