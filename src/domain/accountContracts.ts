import { z } from 'zod';
import { defineFunctionContract } from './functionContract';

const emptySchema = z.object({});

export const deleteAccountContract = defineFunctionContract({
  name: 'deleteAccount',
  requestSchema: emptySchema,
  responseSchema: emptySchema,
});

/** Tells a deleted account from any other reason for which the rules deny a request. */
export const accountStatusContract = defineFunctionContract({
  name: 'accountStatus',
  requestSchema: emptySchema,
  responseSchema: z.object({ isDeleted: z.boolean() }),
});
