import { z } from 'zod';
import { ENTITY_NAMES } from './entities';
import { idSchema, nameSchema, type StoredRecord, timestampSchema } from './fields';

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
  losingDeviceName: nameSchema,
  winningFields: serializedFieldsSchema,
  winningDeleted: z.boolean(),
  winningUpdatedAt: timestampSchema,
  winningDeviceName: nameSchema,
});

export type ConflictFields = z.infer<typeof conflictSchema>;
export type Conflict = StoredRecord<ConflictFields>;
