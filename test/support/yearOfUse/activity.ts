/** What one user in Singapore did in 2024. */
import type { AccountKind } from '../../../src/domain/records/account';

export const YEAR = { startDate: '2024-01-01', endDate: '2024-12-31' };
export const TODAY = YEAR.endDate;
export const MONTHS = Array.from(
  { length: 12 },
  (_, monthIndex) => `2024-${String(monthIndex + 1).padStart(2, '0')}`,
);

export const ACCOUNTS = {
  Bank: { kind: 'bank', currency: 'SGD', openingBalance: '5000.00' },
  Card: { kind: 'credit_card', currency: 'SGD', openingBalance: '-800.00' },
  Dollars: { kind: 'bank', currency: 'USD', openingBalance: '1000.00' },
  Yen: { kind: 'cash', currency: 'JPY', openingBalance: '0' },
  Broker: { kind: 'investment', currency: 'GBP', openingBalance: '250.00' },
} satisfies Record<string, { kind: AccountKind; currency: string; openingBalance: string }>;

export type AccountName = keyof typeof ACCOUNTS;

export interface Payment {
  date: string;
  amount: string;
  currency: string;
}

export interface Entry extends Payment {
  type: 'expense' | 'refund' | 'income' | 'transfer';
  account: AccountName;
  /** The SGD amount that the bank charged. */
  chargedAmount?: string;
  /** SGD per unit of `currency`. */
  manualRate?: string;
  destination?: { account: AccountName; amount: string };
}

export function createEntry(
  type: Entry['type'],
  date: string,
  [currency, amount]: [currency: string, amount: string],
  account: AccountName,
  details: Partial<Entry> = {},
): Entry {
  return { type, date, currency, amount, account, ...details };
}

/** Paid as bills. The rent is due on the last day of each month. */
export const SALARY_ENTRIES = MONTHS.map(month =>
  createEntry('income', `${month}-25`, ['SGD', '6200.00'], 'Bank'),
);
export const RENT_ENTRIES = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31].map((day, index) =>
  createEntry('expense', `${MONTHS[index]}-${day}`, ['SGD', '2400.00'], 'Bank'),
);

/** Imported from card statements, against a budget with rollover. */
export const GROCERY_LIMIT = '400.00';
export const GROCERY_ENTRIES = MONTHS.map((month, monthIndex) =>
  createEntry('expense', `${month}-14`, ['SGD', `${340 + 9 * monthIndex}.35`], 'Card'),
);

const TRIP_ENTRIES = [
  createEntry('transfer', '2024-04-05', ['SGD', '1000.00'], 'Bank', {
    destination: { account: 'Yen', amount: '119000' },
  }),
  createEntry('expense', '2024-04-06', ['JPY', '4800'], 'Yen'),
  createEntry('expense', '2024-04-08', ['JPY', '27350'], 'Yen'),
  createEntry('expense', '2024-04-09', ['JPY', '64000'], 'Card', { chargedAmount: '581.40' }),
  createEntry('expense', '2024-04-10', ['JPY', '13900'], 'Card'),
  createEntry('refund', '2024-05-02', ['JPY', '13900'], 'Card'),
];

/** Typed in the editor. The dates include weekends and the provider's two holidays. */
export const MANUAL_ENTRIES = [
  ...MONTHS.flatMap(month => [
    createEntry('expense', `${month}-01`, ['USD', '12.99'], 'Card'),
    createEntry('transfer', `${month}-28`, ['SGD', '450.00'], 'Bank', {
      destination: { account: 'Card', amount: '450.00' },
    }),
  ]),
  ...TRIP_ENTRIES,
  createEntry('income', '2024-06-17', ['USD', '750.00'], 'Dollars'),
  createEntry('expense', '2024-09-03', ['USD', '200.00'], 'Card', { manualRate: '1.30' }),
  createEntry('expense', '2024-12-25', ['GBP', '84.50'], 'Dollars'),
];

/** Split equally in an SGD ledger. Their converted sum is divisible by 3. */
export const SHARED_ENTRY = createEntry('expense', '2024-07-10', ['SGD', '600.00'], 'Bank');
export const MEMBER_PAYMENTS: Payment[] = [
  { date: '2024-07-13', currency: 'GBP', amount: '90.00' },
  { date: '2024-07-15', currency: 'JPY', amount: '9000' },
];
