import { z } from 'zod';
import {
  currencySchema,
  decimalSchema,
  idSchema,
  nameSchema,
  positiveDecimalSchema,
  type StoredRecord,
} from './fields';

export const holdingSchema = z.object({
  accountId: idSchema,
  symbol: z.string().min(1).max(20),
  exchange: z.string().min(1).max(20),
  name: nameSchema.nullable(),
  quantity: decimalSchema,
  avgCost: decimalSchema,
  currency: currencySchema,
  /** The price that the user typed, used while there is no quote. */
  manualPrice: positiveDecimalSchema.nullable(),
});

export type HoldingFields = z.infer<typeof holdingSchema>;
export type Holding = StoredRecord<HoldingFields>;
