/** Field schemas and metadata shared by all synced records. */
import { z } from 'zod';
import { isCurrencyCode } from '../currencies';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { hasCurrencyScale, isWithinAmountLimit, type Money } from '../money';

/** The format version of records that this release writes. */
export const SCHEMA_VERSION = 1;

export const MAX_DECIMAL_LENGTH = 40;

export const idSchema = z.uuid();
export const userIdSchema = z.string().regex(/^[\w-]{1,128}$/);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().min(1).max(MAX_NOTE_LENGTH);
export const dateSchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
export const currencySchema = z.string().refine(isCurrencyCode, 'must be an ISO 4217 currency');

/** A non-negative decimal string of any scale: a rate, price, quantity or weight. */
export const decimalSchema = z
  .string()
  .max(MAX_DECIMAL_LENGTH)
  .regex(/^\d+(\.\d+)?$/);
export const positiveDecimalSchema = decimalSchema.regex(/[1-9]/);

export const signedAmountSchema = z
  .string()
  .max(MAX_DECIMAL_LENGTH)
  .regex(/^-?\d+(\.\d{1,3})?$/)
  .refine(isWithinAmountLimit, 'must be below 10^15 minor units');
export const amountSchema = signedAmountSchema.regex(/^[\d.]*[1-9][\d.]*$/);

/** An object-level check; it passes an unknown `currency`, which `currencySchema` reports. */
export function isAtCurrencyScale(amount: string, currency: string): boolean {
  return !isCurrencyCode(currency) || hasCurrencyScale(amount, currency);
}

export const amountScaleCheck = z.refine<Money>(
  ({ amount, currency }) => isAtCurrencyScale(amount, currency),
  'amount must have the scale of currency',
);

export interface RecordMetadata {
  schemaVersion: number;
  /** The number of edits. */
  version: number;
  updatedAt: number;
  deviceId: string;
  deleted: boolean;
  /** Local only: the record has an edit that the cloud has not confirmed. */
  isDirty: boolean;
  /** The last cloud sequence seen for this record; 0 if none. */
  sequence: number;
  /** Local only: the ChangeLog entry of the latest local edit. */
  changeId: string | null;
}

export type WithId<Fields> = Fields & { id: string };
export type StoredRecord<Fields> = WithId<Fields> & RecordMetadata;
