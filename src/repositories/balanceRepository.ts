/** Balances in each account's own currency, without holdings. */
import type { SqlReader } from '../database/Database';
import { addDaysToDate, type DateRange, getMonth, listDates } from '../domain/dates';
import { Decimal } from '../domain/decimal';
import { fromMinorUnits } from '../domain/money';
import type { AccountBalance, BalancePoint } from '../domain/netWorth';
import { accountTable } from './accountRepository';
import { createNotFoundError } from './recordTable';

/** Adds the monthly sums before the month of `date` and that month's rows up to `date`. */
async function selectBalances(
  reader: SqlReader,
  date: string,
  accountId?: string,
): Promise<AccountBalance[]> {
  const month = getMonth(date);
  const rows = await reader.query<AccountBalance>(
    `WITH selected AS MATERIALIZED (
       SELECT id, currency, sort,
         CAST(replace(opening_balance, '.', '') AS INTEGER) AS opening_minor
       FROM accounts WHERE deleted = 0 AND id = ifnull(?, id)
     )
     SELECT id AS accountId, currency,
       CAST(opening_minor + ifnull(sum(change_minor), 0) AS TEXT) AS amount,
       ifnull(sum(unconverted_count), 0) AS unconvertedCount
     FROM selected LEFT JOIN (
       SELECT account_id, sum(change_minor) AS change_minor,
         sum(unconverted_count) AS unconverted_count
       FROM monthly_balance_changes
       WHERE account_id IN (SELECT id FROM selected) AND month < ? GROUP BY account_id
       UNION ALL
       SELECT account_id, sum(account_delta_minor), count(*) - count(account_delta_minor)
       FROM transactions INDEXED BY transactions_by_account
       WHERE deleted = 0 AND account_id IN (SELECT id FROM selected) AND date BETWEEN ? AND ?
       GROUP BY account_id
       UNION ALL
       SELECT to_account_id, sum(to_amount_minor), 0
       FROM transactions INDEXED BY transactions_by_to_account
       WHERE deleted = 0 AND to_account_id IN (SELECT id FROM selected) AND date BETWEEN ? AND ?
         AND to_account_id IS NOT NULL
       GROUP BY to_account_id
     ) ON account_id = id
     GROUP BY id ORDER BY sort, id`,
    [accountId ?? null, month, `${month}-01`, date, `${month}-01`, date],
  );
  return rows.map(row => ({ ...row, amount: fromMinorUnits(row.amount, row.currency) }));
}

/** Returns the balance of every account, archived ones included, at the end of `date`. */
export function getAccountBalances(reader: SqlReader, date: string): Promise<AccountBalance[]> {
  return selectBalances(reader, date);
}

export async function getAccountBalance(
  reader: SqlReader,
  accountId: string,
  date: string,
): Promise<AccountBalance> {
  const [balance] = await selectBalances(reader, date, accountId);
  if (!balance) {
    throw createNotFoundError(accountTable, accountId);
  }
  return balance;
}

/** Returns the balance at the end of each date of `range`. */
export async function getBalanceSeries(
  reader: SqlReader,
  accountId: string,
  range: DateRange,
): Promise<BalancePoint[]> {
  const { startDate, endDate } = range;
  const initial = await getAccountBalance(reader, accountId, addDaysToDate(startDate, -1));
  const rows = await reader.query<{ date: string; changeMinor: string }>(
    `SELECT date, CAST(ifnull(sum(change_minor), 0) AS TEXT) AS changeMinor
     FROM (
       SELECT date, account_delta_minor AS change_minor
       FROM transactions INDEXED BY transactions_by_account
       WHERE deleted = 0 AND account_id = ? AND date BETWEEN ? AND ?
       UNION ALL
       SELECT date, to_amount_minor FROM transactions INDEXED BY transactions_by_to_account
       WHERE deleted = 0 AND to_account_id = ? AND date BETWEEN ? AND ?
     ) GROUP BY date`,
    [accountId, startDate, endDate, accountId, startDate, endDate],
  );
  const changeByDate = new Map(rows.map(row => [row.date, row.changeMinor]));
  let balanceMinor = new Decimal(initial.amount.replace('.', ''));
  return listDates(range).map(date => {
    balanceMinor = balanceMinor.plus(changeByDate.get(date) ?? 0);
    return { date, amount: fromMinorUnits(balanceMinor.toString(), initial.currency) };
  });
}
