import { z } from 'zod';

/** Printable ASCII without spaces, so the key is a valid HTTP header value. */
export const ownKeySchema = z.string().regex(/^[!-~]{8,500}$/, 'invalidApiKey');

export const ownKeyFormSchema = z.object({
  ownKey: z.string().trim().min(1, 'required').pipe(ownKeySchema),
});
