import { indexById } from '../domain/collections';
import {
  type AccountValue,
  type BalancePoint,
  computeAccountValue,
  sumAccountValues,
  type AccountValuationContext,
} from '../domain/netWorth';
import { listAccounts } from '../repositories/accountRepository';
import { getAccountBalances } from '../repositories/balanceRepository';
import { loadRateLookup } from '../repositories/rateRepository';
import { getHoldingValuesByAccount } from './portfolio';
import { getProfile, getToday, type Session } from './session';

/** Reads the accounts, holdings and latest rates once, for balances at any number of dates. */
async function createAccountValuer(session: Session) {
  const { database } = session;
  const today = getToday(session);
  const { baseCurrency } = await getProfile(session);
  const accounts = await listAccounts(database);
  const holdingValuesByAccountId = await getHoldingValuesByAccount(session);
  const holdingValues = [...holdingValuesByAccountId.values()].flat();
  const currencies = [baseCurrency, ...[...accounts, ...holdingValues].map(item => item.currency)];
  const findRate = await loadRateLookup(database, currencies, [today]);
  const context: AccountValuationContext = {
    baseCurrency,
    today,
    findRate,
    holdingValuesByAccountId,
  };
  const accountById = indexById(accounts);

  async function getValues(date: string): Promise<AccountValue[]> {
    return (await getAccountBalances(database, date)).flatMap(balance => {
      const account = accountById.get(balance.accountId);
      return account ? [computeAccountValue(account, balance, context)] : [];
    });
  }

  return { baseCurrency, getValues };
}

export interface AccountOverview {
  baseCurrency: string;
  /** Includes archived accounts. */
  values: AccountValue[];
}

export async function getAccountOverview(session: Session): Promise<AccountOverview> {
  const { baseCurrency, getValues } = await createAccountValuer(session);
  return { baseCurrency, values: await getValues(getToday(session)) };
}

/** Every point uses the latest rates and holding values, so only transactions move the line. */
export async function getNetWorthTrend(
  session: Session,
  dates: readonly string[],
): Promise<BalancePoint[]> {
  const { baseCurrency, getValues } = await createAccountValuer(session);
  return Promise.all(
    dates.map(async date => ({
      date,
      amount: sumAccountValues(await getValues(date), baseCurrency).amount,
    })),
  );
}
