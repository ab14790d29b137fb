import { z } from 'zod';
import { defineFunctionContract } from './functionContract';
import { userIdSchema } from './records/fields';

const emptySchema = z.object({});

export const deleteAccountContract = defineFunctionContract({
  name: 'deleteAccount',
  requestSchema: emptySchema,
  responseSchema: emptySchema,
});

/** Needs no ID token, because a deleted user's other devices cannot obtain one. */
export const accountStatusContract = defineFunctionContract({
  name: 'accountStatus',
  requestSchema: z.object({ userId: userIdSchema }),
  responseSchema: z.object({ isDeleted: z.boolean() }),
});
