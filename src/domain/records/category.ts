import { z } from 'zod';
import { idSchema, nameSchema, type StoredRecord } from './fields';

export const CATEGORY_KINDS = ['expense', 'income'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

/** Records store a color's name; the theme gives its light and dark values. */
export const ACCENT_COLORS = [
  'indigo',
  'blue',
  'cyan',
  'teal',
  'emerald',
  'lime',
  'amber',
  'orange',
  'rose',
  'pink',
  'violet',
  'slate',
] as const;
export type AccentColor = (typeof ACCENT_COLORS)[number];

/** The name of a Material Design icon. */
export const iconSchema = z.string().regex(/^[a-z0-9-]{1,60}$/);

export const categorySchema = z.object({
  name: nameSchema,
  kind: z.enum(CATEGORY_KINDS),
  icon: iconSchema,
  color: z.enum(ACCENT_COLORS),
  parentId: idSchema.nullable(),
  sort: z.int(),
  archived: z.boolean(),
});

export type CategoryFields = z.infer<typeof categorySchema>;
export type Category = StoredRecord<CategoryFields>;
