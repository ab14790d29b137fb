import { z } from 'zod';
import { defineFunctionContract } from '../functionContract';
import { CATEGORY_KINDS } from '../records/category';
import { currencySchema, dateSchema, MAX_DECIMAL_LENGTH, nameSchema } from '../records/fields';
import {
  ADVISOR_MONTH_COUNT,
  MAX_AI_CATEGORY_COUNT,
  MAX_ANSWER_LENGTH,
  MAX_HISTORY_LENGTH,
  MAX_QUESTION_LENGTH,
} from './limits';
import { ownKeySchema } from './ownKey';

/** A sum can exceed the limit of a single amount. */
const totalSchema = z
  .string()
  .max(MAX_DECIMAL_LENGTH)
  .regex(/^-?\d+(\.\d+)?$/);

const monthSummarySchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  income: totalSchema,
  expenses: totalSchema,
  savings: totalSchema,
  /** The transactions that the totals leave out because they have no rate yet. */
  unconvertedCount: z.int().nonnegative(),
  /** Largest first within each kind. A null name is the total of uncategorized transactions. */
  categories: z
    .array(
      z.object({ name: nameSchema.nullable(), kind: z.enum(CATEGORY_KINDS), total: totalSchema }),
    )
    .max(MAX_AI_CATEGORY_COUNT),
});
export type MonthSummary = z.infer<typeof monthSummarySchema>;

/** All the financial data that the advisor receives. */
const spendingSummarySchema = z.object({
  currency: currencySchema,
  today: dateSchema,
  /** The months that have transactions, newest first. */
  months: z.array(monthSummarySchema).max(ADVISOR_MONTH_COUNT),
});
export type SpendingSummary = z.infer<typeof spendingSummarySchema>;

const questionSchema = z.string().min(1).max(MAX_QUESTION_LENGTH);

const advisorRequestSchema = z.object({
  summary: spendingSummarySchema,
  history: z
    .array(z.object({ question: questionSchema, answer: z.string().max(MAX_ANSWER_LENGTH) }))
    .max(MAX_HISTORY_LENGTH),
  question: questionSchema,
  ownKey: ownKeySchema.nullable(),
});
export type AdvisorRequest = z.infer<typeof advisorRequestSchema>;

/** Streams the answer as text chunks, and then returns the whole answer. */
export const advisorContract = defineFunctionContract({
  name: 'advisor',
  requestSchema: advisorRequestSchema,
  responseSchema: z.object({ answer: z.string() }),
});
