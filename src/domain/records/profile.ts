import { z } from 'zod';
import { createDeterministicId } from '../ids';
import { currencySchema, nameSchema, type StoredRecord, timestampSchema } from './fields';

/** A user has one profile, with the same id on every device. */
export const PROFILE_ID = createDeterministicId('profile');

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const profileSchema = z.object({
  email: z.string().max(320),
  /** Shown to the members of shared ledgers. */
  displayName: nameSchema.nullable(),
  baseCurrency: currencySchema,
  monthStartDay: z.int().min(1).max(31),
  theme: z.enum(THEME_PREFERENCES),
  usageStats: z.boolean(),
  createdAt: timestampSchema,
});

export type ProfileFields = z.infer<typeof profileSchema>;
export type Profile = StoredRecord<ProfileFields>;
