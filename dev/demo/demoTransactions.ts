/** A year in the life of someone who lives in Singapore and visits Tokyo and Lisbon. */
import { addDaysToDate, listDates, toLocalMidnight } from '../../src/domain/dates';
import { getDefaultCategoryId } from '../../src/domain/defaultRecords';
import { fromMinorUnits } from '../../src/domain/money';
import type { WithId } from '../../src/domain/records/fields';
import { TRANSACTION_DEFAULTS, type TransactionFields } from '../../src/domain/records/transaction';
import { createSeededRandom } from '../seededRandom';
import { DEMO_ACCOUNTS, DEMO_COFFEE_CATEGORY, getDemoId } from './demoAccounts';

type Entry = Pick<TransactionFields, 'amount' | 'currency' | 'accountId'> &
  Partial<TransactionFields>;

/** `percentOfDays` is how often it occurs; `minorRange` bounds its amount in minor units. */
type ExpensePattern = [
  categoryId: string,
  percentOfDays: number,
  minorRange: [number, number],
  merchants: string[],
];

const { everyday, card, yen, euro, broker } = DEMO_ACCOUNTS;

const HOME_PATTERNS: ExpensePattern[] = [
  [DEMO_COFFEE_CATEGORY.id, 45, [380, 780], ['Kopi corner', 'Café Lumière']],
  [getDefaultCategoryId('food'), 70, [650, 3800], ['Hawker centre', 'Noodle bar', 'Curry house']],
  [getDefaultCategoryId('groceries'), 28, [2400, 11800], ['Corner market', 'Fresh grocer']],
  [getDefaultCategoryId('transport'), 50, [180, 1900], ['Metro', 'Taxi']],
  [getDefaultCategoryId('shopping'), 12, [1900, 14500], ['Bookshop', 'Home store', 'Outfitters']],
  [getDefaultCategoryId('fun'), 10, [1400, 5200], ['Cinema', 'Climbing gym']],
  [getDefaultCategoryId('health'), 4, [1200, 8500], ['Pharmacy', 'Dental clinic']],
  [getDefaultCategoryId('gifts'), 2, [3000, 12000], ['Florist']],
];

const TOKYO_PATTERNS: ExpensePattern[] = [
  [getDefaultCategoryId('food'), 100, [980, 4200], ['Ramen lunch', 'Sushi counter', 'Izakaya']],
  [getDefaultCategoryId('transport'), 85, [420, 3070], ['Airport express', 'Subway']],
  [getDefaultCategoryId('shopping'), 45, [1800, 9800], ['Stationery shop', 'Department store']],
];

const LISBON_PATTERNS: ExpensePattern[] = [
  [getDefaultCategoryId('food'), 100, [1100, 4800], ['Tasca do Rio', 'Pastelaria']],
  [getDefaultCategoryId('travel'), 100, [8500, 9900], ['Guest house']],
  [getDefaultCategoryId('transport'), 70, [300, 1800], ['Tram', 'Ferry']],
];

function getLocation(date: string) {
  const monthDay = date.slice(5);
  const isBetween = (start: string, end: string) => monthDay >= start && monthDay <= end;
  if (isBetween('01-06', '01-10') || isBetween('04-02', '04-11') || isBetween('10-16', '10-22')) {
    return { patterns: TOKYO_PATTERNS, currency: 'JPY', accounts: [yen, card] };
  }
  return isBetween('07-08', '07-21')
    ? { patterns: LISBON_PATTERNS, currency: 'EUR', accounts: [euro, euro] }
    : { patterns: HOME_PATTERNS, currency: 'SGD', accounts: [everyday, card] };
}

function listRandomEntries(date: string): Entry[] {
  const getRandom = createSeededRandom(Number(date.replaceAll('-', '')));
  const { patterns, currency, accounts } = getLocation(date);
  return patterns
    .filter(([, percentOfDays]) => getRandom(100) < percentOfDays)
    .map(([categoryId, , [minimum, maximum], merchants]) => ({
      categoryId,
      currency,
      amount: fromMinorUnits(minimum + getRandom(maximum - minimum), currency),
      merchant: merchants[getRandom(merchants.length)],
      accountId: (accounts[getRandom(accounts.length)] ?? everyday).id,
    }));
}

function listScheduledEntries(date: string): Entry[] {
  const fromEveryday = { accountId: everyday.id, currency: 'SGD' };
  const createTransfer = (toAccountId: string, amount: string, toAmount = amount): Entry => ({
    ...fromEveryday,
    type: 'transfer',
    amount,
    toAccountId,
    toAmount,
  });
  const entriesByDay: Record<string, Entry[]> = {
    '01': [
      {
        ...fromEveryday,
        type: 'income',
        amount: '6200.00',
        merchant: 'Salary',
        categoryId: getDefaultCategoryId('salary'),
      },
    ],
    '02': [
      {
        ...fromEveryday,
        amount: '1850.00',
        merchant: 'Rent',
        categoryId: getDefaultCategoryId('housing'),
      },
    ],
    '05': [
      {
        accountId: card.id,
        currency: 'USD',
        amount: '9.99',
        merchant: 'Cloud storage',
        categoryId: getDefaultCategoryId('utilities'),
      },
    ],
    '15': [createTransfer(card.id, '980.00')],
    '20': [
      {
        accountId: euro.id,
        currency: 'EUR',
        type: 'income',
        amount: '240.00',
        merchant: 'Translation work',
        categoryId: getDefaultCategoryId('otherIncome'),
      },
    ],
    '26': [createTransfer(broker.id, '300.00')],
    '01-05': [createTransfer(yen.id, '500.00', '59500')],
    '03-31': [createTransfer(yen.id, '500.00', '58800')],
    '06-12': [
      {
        accountId: card.id,
        currency: 'SGD',
        amount: '1280.00',
        merchant: 'Flights',
        note: 'Lisbon in July',
        categoryId: getDefaultCategoryId('travel'),
      },
    ],
    '11-09': [
      {
        accountId: card.id,
        currency: 'SGD',
        amount: '59.00',
        merchant: 'Outfitters',
        isRefund: true,
        categoryId: getDefaultCategoryId('shopping'),
      },
    ],
  };
  return [...(entriesByDay[date.slice(8)] ?? []), ...(entriesByDay[date.slice(5)] ?? [])];
}

/** A date's transactions depend only on that date. */
export function createDemoTransactions(today: string): WithId<TransactionFields>[] {
  return listDates({ startDate: addDaysToDate(today, -365), endDate: today }).flatMap(date =>
    [...listScheduledEntries(date), ...listRandomEntries(date)].map((entry, index) => ({
      ...TRANSACTION_DEFAULTS,
      id: getDemoId('transaction', date, index),
      type: 'expense' as const,
      date,
      createdAt: toLocalMidnight(date).getTime() + index,
      ...entry,
    })),
  );
}
