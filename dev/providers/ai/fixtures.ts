/**
 * Model-labelled fixtures of the local AI provider. It runs no model: it finds a label such as
 * `fixture:lunch` in the request and answers with that fixture's fields.
 */

export interface FixtureFields {
  type?: 'expense' | 'income';
  amount?: string;
  currency?: string;
  /** The transaction's date is this many days before the capture date. */
  daysAgo?: number;
  categoryName?: string;
  merchant?: string;
}

export const VOICE_FIXTURES = {
  lunch: {
    transcript: 'lunch cost 20 SGD',
    fields: { type: 'expense', amount: '20', currency: 'SGD', categoryName: 'Food' },
  },
  taxi: {
    transcript: 'taxi to the airport yesterday, 4,800 yen',
    fields: {
      type: 'expense',
      amount: '4800',
      currency: 'JPY',
      daysAgo: 1,
      categoryName: 'Transport',
    },
  },
  salary: {
    transcript: 'got my salary, 5200',
    fields: { type: 'income', amount: '5200', categoryName: 'Salary' },
  },
  'no-amount': {
    transcript: 'had coffee this morning',
    fields: { type: 'expense', categoryName: 'Food' },
  },
  silence: { transcript: '', fields: {} },
} satisfies Record<string, { transcript: string; fields: FixtureFields }>;

export interface ReceiptFixture {
  /** The printed lines, as a left and a right column. */
  lines: [string, string][];
  fields: FixtureFields;
}

export const RECEIPT_FIXTURES = {
  supermarket: {
    lines: [
      ['CORNER MARKET', ''],
      ['', ''],
      ['Milk 1L', '3.45'],
      ['Sourdough', '6.80'],
      ['Eggs x10', '4.20'],
      ['Coffee beans', '14.90'],
      ['Bananas', '2.35'],
      ['', ''],
      ['TOTAL SGD', '31.70'],
    ],
    fields: {
      type: 'expense',
      amount: '31.70',
      currency: 'SGD',
      daysAgo: 1,
      categoryName: 'Groceries',
      merchant: 'Corner Market',
    },
  },
  faded: {
    lines: [
      ['·· ···· ··', ''],
      ['', ''],
      ['TOTAL EUR', '7,45'],
    ],
    fields: { type: 'expense', amount: '7.45', currency: 'EUR' },
  },
  torn: {
    lines: [
      ['CORNER MARKET', ''],
      ['', ''],
      ['Milk 1L', ''],
    ],
    fields: { merchant: 'Corner Market' },
  },
} satisfies Record<string, ReceiptFixture>;

/** Labels that make the completion fail, in a recording, a photo or an advisor question. */
export const FAULT_NAMES = [
  'error',
  'refusal',
  'truncated',
  'disconnect',
  'hang',
  'nonsense',
  'invalid-fields',
] as const;

export type FixtureName =
  | keyof typeof VOICE_FIXTURES
  | keyof typeof RECEIPT_FIXTURES
  | (typeof FAULT_NAMES)[number];

/** The provider accepts every key except these. */
export const REJECTED_KEY = 'sk-local-rejected';
export const EXHAUSTED_KEY = 'sk-local-exhausted';

export function formatFixtureLabel(name: FixtureName): string {
  return `fixture:${name}`;
}

export function encodeFixtureLabel(name: FixtureName): Uint8Array {
  return Uint8Array.from(formatFixtureLabel(name), character => character.charCodeAt(0));
}

export function findFixtureName(text: string): string | undefined {
  return /fixture:([a-z-]+)/.exec(text)?.[1];
}
