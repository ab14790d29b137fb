import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits';
import { compareStrings } from '../text';
import { ENTITY_NAMES } from './entities';
import { idSchema, type StoredRecord, timestampSchema } from './fields';

export const deviceNameSchema = z.string().max(MAX_NAME_LENGTH);

/** The JSON of a record's fields. The longest is a transaction whose note is all escapes. */
const serializedFieldsSchema = z.string().max(20_000);

/** Two concurrent edits of one record. The losing one was overwritten and can be restored. */
export const conflictSchema = z.object({
  recordEntity: z.enum(ENTITY_NAMES),
  recordId: idSchema,
  /** The ChangeLog entry of the losing edit. */
  losingChangeId: idSchema.nullable(),
  losingFields: serializedFieldsSchema,
  losingDeleted: z.boolean(),
  losingUpdatedAt: timestampSchema,
  losingDeviceName: deviceNameSchema,
  winningFields: serializedFieldsSchema,
  winningDeleted: z.boolean(),
  winningUpdatedAt: timestampSchema,
  winningDeviceName: deviceNameSchema,
});

export type ConflictFields = z.infer<typeof conflictSchema>;
export type Conflict = StoredRecord<ConflictFields>;

function sortKeys(_key: string, value: unknown): unknown {
  return value !== null && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([left], [right]) => compareStrings(left, right)),
      )
    : value;
}

/** Returns JSON with sorted keys, so that equal values have equal text. */
export function serializeValue(value: unknown): string {
  return JSON.stringify(value, sortKeys);
}

/** What the user can change about a record. */
export interface RecordContent {
  fields: object;
  deleted: boolean;
}

export function hasSameContent(left: RecordContent, right: RecordContent): boolean {
  return (
    left.deleted === right.deleted && serializeValue(left.fields) === serializeValue(right.fields)
  );
}
