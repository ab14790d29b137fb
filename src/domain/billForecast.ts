import { type DueBill, listOpenDates } from './billSchedule';
import { addDaysToDate } from './dates';
import { Decimal } from './decimal';
import { roundAmount } from './money';
import { convertMoney, type RateLookup } from './rates';

const FORECAST_DAY_COUNT = 30;

/** Amounts are in the base currency. */
interface BillForecast {
  expenses: string;
  income: string;
  /** `income` minus `expenses`. */
  balance: string;
  /** The bills that the amounts leave out because they have no rate yet. */
  unconvertedCount: number;
}

/** Sums every open occurrence up to `FORECAST_DAY_COUNT` days after `today`, at today's rate. */
export function computeBillForecast(
  dueBills: readonly DueBill[],
  today: string,
  baseCurrency: string,
  findRate: RateLookup,
): BillForecast {
  const totals = { expense: new Decimal(0), income: new Decimal(0) };
  let unconvertedCount = 0;
  for (const dueBill of dueBills) {
    const { bill } = dueBill;
    const dueDates = listOpenDates(dueBill, addDaysToDate(today, FORECAST_DAY_COUNT));
    const conversion = convertMoney(bill, baseCurrency, today, findRate);
    if (conversion) {
      totals[bill.type] = totals[bill.type].plus(Decimal.mul(conversion.amount, dueDates.length));
    } else if (dueDates.length > 0) {
      unconvertedCount++;
    }
  }
  return {
    expenses: roundAmount(totals.expense, baseCurrency),
    income: roundAmount(totals.income, baseCurrency),
    balance: roundAmount(totals.income.minus(totals.expense), baseCurrency),
    unconvertedCount,
  };
}
