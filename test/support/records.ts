/** Adds records through the app's write path, with defaults for what a test does not state. */
import { getDefaultAccountId } from '../../src/domain/defaultRecords';
import { createRandomId } from '../../src/domain/ids';
import { roundAmount } from '../../src/domain/money';
import type { AccountFields } from '../../src/domain/records/account';
import type { CategoryFields } from '../../src/domain/records/category';
import type { WithId } from '../../src/domain/records/fields';
import { TRANSACTION_DEFAULTS, type TransactionFields } from '../../src/domain/records/transaction';
import { accountTable } from '../../src/repositories/accountRepository';
import { categoryTable } from '../../src/repositories/categoryRepository';
import { storeRates } from '../../src/repositories/rateRepository';
import { selectRecords, type RecordTable } from '../../src/repositories/recordTable';
import { transactionTable } from '../../src/repositories/transactionRepository';
import { getProfile, getToday, type Session } from '../../src/services/session';

export async function addRecord<Fields>(
  session: Session,
  table: RecordTable<Fields>,
  fields: NoInfer<Fields>,
): Promise<WithId<Fields>> {
  const record = { id: createRandomId(), ...fields };
  await session.records.write(batch => batch.save(table, [record]));
  return record;
}

export async function addAccount(session: Session, fields: Partial<AccountFields> = {}) {
  const currency = fields.currency ?? (await getProfile(session)).baseCurrency;
  return addRecord(session, accountTable, {
    groupId: null,
    name: 'Everyday',
    kind: 'bank',
    currency,
    openingBalance: roundAmount(0, currency),
    sort: 1,
    archived: false,
    ...fields,
  });
}

export function addCategory(session: Session, fields: Partial<CategoryFields> = {}) {
  return addRecord(session, categoryTable, {
    name: 'Coffee',
    kind: 'expense',
    icon: 'coffee-outline',
    color: 'amber',
    parentId: null,
    sort: 100,
    archived: false,
    ...fields,
  });
}

/** The default is an expense of 10 in the base currency, today, from the Cash account. */
export async function addTransaction(session: Session, fields: Partial<TransactionFields> = {}) {
  const { baseCurrency } = await getProfile(session);
  const currency = fields.currency ?? baseCurrency;
  return addRecord(session, transactionTable, {
    ...TRANSACTION_DEFAULTS,
    type: 'expense',
    amount: roundAmount(10, currency),
    currency,
    date: getToday(session),
    accountId: getDefaultAccountId(baseCurrency),
    createdAt: session.platform.clock.getTime(),
    ...fields,
  });
}

/** Caches units per EUR for `date`, as final rates observed on that date by default. */
export function addRates(
  session: Session,
  date: string,
  rateByCurrency: Record<string, string>,
  { rateDate = date, isFinal = true } = {},
): Promise<void> {
  const rates = Object.entries(rateByCurrency).map(([currency, rate]) => ({
    currency,
    date,
    rate,
    rateDate,
    isFinal,
  }));
  return session.database.transact(writer => storeRates(writer, rates));
}

export function listStoredTransactions({ database }: Session) {
  return selectRecords(database, transactionTable, 'WHERE deleted = 0 ORDER BY date, created_at');
}
