import { z } from 'zod';
import { ENTITY_NAMES } from './records/entities';

export const SYNC_STATUSES = ['pending', 'failed', 'conflict', 'synced'] as const;
export type SyncStatus = (typeof SYNC_STATUSES)[number];

export const changeLogEntrySchema = z.object({
  id: z.string(),
  entity: z.enum(ENTITY_NAMES),
  /** Null for a bulk change; its records carry the entry's id as their `changeId`. */
  entityId: z.string().nullable(),
  recordCount: z.int(),
  action: z.enum(['create', 'update', 'delete']),
  deviceId: z.string(),
  at: z.int(),
  syncStatus: z.enum(SYNC_STATUSES),
});

export type ChangeLogEntry = z.infer<typeof changeLogEntrySchema>;
export type ChangeAction = ChangeLogEntry['action'];

/** A row of the sync history. For a conflict, `id` is the id of the conflict record. */
export type HistoryEntry = Omit<ChangeLogEntry, 'deviceId'> & { deviceName: string };
