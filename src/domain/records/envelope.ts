import { z } from 'zod';
import { deviceNameSchema } from './conflict';
import { idSchema, timestampSchema } from './fields';

/** A record of a stream, with camelCase keys. The schema of `entity` validates `fields`. */
export const envelopeSchema = z.object({
  id: idSchema,
  entity: z.string(),
  version: z.int(),
  updatedAt: timestampSchema,
  deviceId: idSchema,
  deviceName: deviceNameSchema,
  changeId: idSchema.nullable(),
  deleted: z.boolean(),
  sequence: z.int(),
  fields: z.record(z.string(), z.unknown()),
});
