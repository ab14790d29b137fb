/** The Firestore form of a record. firestore.rules validates the same fields. */
import type { z } from 'zod';
import type { CloudDocument } from '../cloud/CloudStore';
import { AppError } from '../domain/errors';
import { envelopeSchema } from '../domain/records/envelope';
import { toCamelCaseKeys, toSnakeCaseKeys } from '../domain/records/fieldNames';
import { SCHEMA_VERSION } from '../domain/records/fields';
import type { PulledRecord, SyncStream } from './syncSource';

export function encodeDocument({ id, fields, ...envelope }: PulledRecord): CloudDocument {
  return {
    id,
    data: {
      ...toSnakeCaseKeys(envelope),
      schema_version: SCHEMA_VERSION,
      fields: toSnakeCaseKeys(fields),
    },
  };
}

export function hasNewerSchema({ data }: CloudDocument): boolean {
  return Number(data.schema_version) > SCHEMA_VERSION;
}

/** The message names the fields and never their values, because it goes to the crash reporter. */
function createInvalidRecordError(id: string, fieldNames: readonly string[]): AppError {
  return new AppError('invalidInput', `Pulled record ${id} has invalid ${fieldNames.join(', ')}`);
}

function parseFields<Result>(id: string, schema: z.ZodType<Result>, fields: object): Result {
  const result = schema.safeParse(toCamelCaseKeys(fields));
  if (!result.success) {
    const fieldNames = result.error.issues.map(issue => String(issue.path[0] ?? 'fields'));
    throw createInvalidRecordError(id, fieldNames);
  }
  return result.data;
}

/** Throws for a document that is not a valid record of one of `schemaByEntity`. */
export function decodeDocument(
  { id, data }: CloudDocument,
  schemaByEntity: SyncStream['schemaByEntity'],
): PulledRecord {
  const envelope = parseFields(id, envelopeSchema, { ...data, id });
  const schema = schemaByEntity[envelope.entity];
  if (!schema) {
    throw createInvalidRecordError(id, ['entity']);
  }
  return { ...envelope, fields: parseFields(id, schema, envelope.fields) };
}
