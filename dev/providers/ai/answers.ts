/** The message content that the local AI provider returns. */
import type { SpendingSummary } from '../../../src/domain/ai/advisor';
import { addDaysToDate } from '../../../src/domain/dates';
import type { FixtureFields } from './fixtures';

export interface ExtractionInput {
  captureDate: string;
  categories: { index: number; name: string }[];
  transcript?: string;
}

/** Matches the response schema, but no value is valid. */
export const INVALID_EXTRACTION = {
  type: null,
  amount: 'about twenty',
  currency: 'dollars',
  date: '2024-02-30',
  categoryIndex: 9999,
  merchant: ' ',
};

export function createExtraction(
  fields: FixtureFields,
  { captureDate, categories }: ExtractionInput,
) {
  return {
    type: fields.type ?? null,
    amount: fields.amount ?? null,
    currency: fields.currency ?? null,
    date: fields.daysAgo === undefined ? null : addDaysToDate(captureDate, -fields.daysAgo),
    categoryIndex: categories.find(({ name }) => name === fields.categoryName)?.index ?? null,
    merchant: fields.merchant ?? null,
  };
}

/** Restates the latest month of `summary`, whatever the question was. */
export function createAdvice({ currency, months: [month] }: SpendingSummary): string {
  if (!month) {
    return 'There are no transactions to look at yet.';
  }
  const categoryLines = month.categories
    .filter(({ kind }) => kind === 'expense')
    .slice(0, 3)
    .map(({ name, total }) => `• ${name ?? 'Uncategorized'}: ${currency} ${total}`);
  return [
    `Since ${month.startDate} you spent ${currency} ${month.expenses} and earned ${currency} ${month.income}. Your largest categories:`,
    categoryLines.join('\n'),
    'This answer comes from the local development provider, which runs no model.',
  ].join('\n\n');
}
