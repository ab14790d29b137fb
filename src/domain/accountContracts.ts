import { z } from 'zod';
import { defineFunctionContract } from './functionContract';
import { idSchema, userIdSchema } from './records/fields';

const emptySchema = z.strictObject({});

export const deleteAccountContract = defineFunctionContract({
  name: 'deleteAccount',
  requestSchema: emptySchema,
  responseSchema: emptySchema,
});

/**
 * A deleted user's other devices cannot obtain an ID token. They prove who they are with the
 * random `epoch` of the personal stream, which only that user could read.
 */
export const accountStatusContract = defineFunctionContract({
  name: 'accountStatus',
  requestSchema: z.object({ userId: userIdSchema, epoch: idSchema.nullable() }),
  responseSchema: z.object({ isDeleted: z.boolean() }),
});
