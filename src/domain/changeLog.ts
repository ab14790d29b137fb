import { z } from 'zod';
import { ENTITY_NAMES } from './records/entities';

export const changeLogEntrySchema = z.object({
  id: z.string(),
  entity: z.enum(ENTITY_NAMES),
  /** Null for a bulk change; its records carry the entry's id as their `changeId`. */
  entityId: z.string().nullable(),
  recordCount: z.int(),
  action: z.enum(['create', 'update', 'delete']),
  deviceId: z.string(),
  at: z.int(),
  syncStatus: z.enum(['pending', 'synced', 'conflict', 'failed']),
});

export type ChangeLogEntry = z.infer<typeof changeLogEntrySchema>;
export type ChangeAction = ChangeLogEntry['action'];
