import {
  type AccountValue,
  type BalancePoint,
  createAccountValuer,
  sumAccountValues,
} from '../domain/netWorth';
import { listAccounts } from '../repositories/accountRepository';
import { getAccountBalances } from '../repositories/balanceRepository';
import { loadRateLookup } from '../repositories/rateRepository';
import { getHoldingValuesByAccount } from './portfolio';
import { getProfile, getToday, type Session } from './session';

/** Reads the accounts, holdings and latest rates once, for balances at any number of dates. */
async function loadValuation(session: Session) {
  const { database } = session;
  const today = getToday(session);
  const { baseCurrency } = await getProfile(session);
  const accounts = await listAccounts(database);
  const holdingValuesByAccountId = await getHoldingValuesByAccount(session);
  const holdingValues = [...holdingValuesByAccountId.values()].flat();
  const currencies = [baseCurrency, ...[...accounts, ...holdingValues].map(item => item.currency)];
  const findRate = await loadRateLookup(database, currencies, [today]);
  const context = { baseCurrency, today, findRate };
  const valuerByAccountId = new Map(
    accounts.map(account => [
      account.id,
      createAccountValuer(account, holdingValuesByAccountId.get(account.id) ?? [], context),
    ]),
  );

  async function getValues(date: string): Promise<AccountValue[]> {
    const balances = await getAccountBalances(database, date);
    return balances.flatMap(balance => valuerByAccountId.get(balance.accountId)?.(balance) ?? []);
  }

  return { baseCurrency, getValues };
}

export interface AccountOverview {
  baseCurrency: string;
  /** Includes archived accounts. */
  values: AccountValue[];
}

export async function getAccountOverview(session: Session): Promise<AccountOverview> {
  const { baseCurrency, getValues } = await loadValuation(session);
  return { baseCurrency, values: await getValues(getToday(session)) };
}

/** Every point uses the latest rates and holding values, so only transactions move the line. */
export async function getNetWorthTrend(
  session: Session,
  dates: readonly string[],
): Promise<BalancePoint[]> {
  const { baseCurrency, getValues } = await loadValuation(session);
  return Promise.all(
    dates.map(async date => ({
      date,
      amount: sumAccountValues(await getValues(date), baseCurrency).amount,
    })),
  );
}
