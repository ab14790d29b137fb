import { z } from 'zod';
import type { StorageEntry } from './userStorage';

const cursorSchema = z.object({
  /** The epoch of the stream's head; null while the stream does not exist. */
  epoch: z.string().nullable(),
  sequence: z.int(),
  recordId: z.string().nullable(),
  /** A pull has reached the head at least once. */
  isRestored: z.boolean(),
});

/** How far a device has pulled a stream. It is stored only after the rows that it covers. */
export type Cursor = z.infer<typeof cursorSchema>;

export const INITIAL_CURSOR: Cursor = {
  epoch: null,
  sequence: 0,
  recordId: null,
  isRestored: false,
};

export function getCursorEntry(streamPath: string): StorageEntry<Cursor> {
  return { key: `cursors/${streamPath}`, schema: cursorSchema, defaultValue: INITIAL_CURSOR };
}
