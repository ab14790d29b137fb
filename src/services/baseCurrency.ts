import { addDaysToDate, listDates } from '../domain/dates';
import { roundAmount } from '../domain/money';
import { convertMoney } from '../domain/rates';
import { computeCashFlow } from '../domain/totals';
import {
  listUsedCurrencies,
  previewCashFlow,
  type CashFlowPreview,
} from '../repositories/conversionRepository';
import { loadRateLookup } from '../repositories/rateRepository';
import { getCategoryTotals } from '../repositories/totalsRepository';
import { countTransactions } from '../repositories/transactionRepository';
import { getProfile, getToday, type Session } from './session';

export const PREVIEW_DAY_COUNT = 30;

interface BaseCurrencyPreview {
  /** Units of the new base currency per unit of the current one; null without a cached rate. */
  rate: string | null;
  transactionCount: number;
  currentCashFlow: CashFlowPreview;
  newCashFlow: CashFlowPreview;
  /** The rates that the preview depends on. */
  currencies: string[];
  dates: string[];
}

/** Computes the totals of the last `PREVIEW_DAY_COUNT` days in both currencies, from the cache. */
export async function previewBaseCurrency(
  session: Session,
  newCurrency: string,
): Promise<BaseCurrencyPreview> {
  const { database } = session;
  const { baseCurrency } = await getProfile(session);
  const today = getToday(session);
  const range = { startDate: addDaysToDate(today, 1 - PREVIEW_DAY_COUNT), endDate: today };
  const findRate = await loadRateLookup(database, [baseCurrency, newCurrency], [today]);
  const oneUnit = { amount: roundAmount(1, baseCurrency), currency: baseCurrency };
  const currentTotals = await getCategoryTotals(database, range, baseCurrency);
  return {
    rate: convertMoney(oneUnit, newCurrency, today, findRate)?.rate ?? null,
    transactionCount: await countTransactions(database),
    currentCashFlow: computeCashFlow(currentTotals, baseCurrency),
    newCashFlow: await previewCashFlow(database, range, newCurrency),
    currencies: [baseCurrency, newCurrency, ...(await listUsedCurrencies(database, range))],
    dates: listDates(range),
  };
}
