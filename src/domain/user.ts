import { z } from 'zod';

export const userSchema = z.object({ userId: z.string(), email: z.string() });
export type User = z.infer<typeof userSchema>;
