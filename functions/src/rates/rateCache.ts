/** `fx_rates/{YYYY-MM}` has one field per currency, with that currency's rates of the month. */
import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';
import { groupItems, removeDuplicates } from '../../../src/domain/collections';
import type { DailyRate } from '../../../src/domain/rates';
import { toSnakeCaseKeys } from '../../../src/domain/records/fieldNames';

export interface MonthlyRates {
  month: string;
  currency: string;
  /** Null when the provider has not been asked for this currency and month. */
  fetchedAt: number | null;
  rates: DailyRate[];
}

interface CurrencyField {
  fetched_at: number;
  rates: { date: string; rate: string; rate_date: string; is_final: boolean }[];
}

function getMonthReference(month: string) {
  return getFirestore().doc(`fx_rates/${month}`);
}

function decodeField(snapshot: DocumentSnapshot, currency: string): MonthlyRates {
  const field: CurrencyField | undefined = snapshot.get(currency);
  const rates = (field?.rates ?? []).map(({ date, rate, rate_date, is_final }) => ({
    currency,
    date,
    rate,
    rateDate: rate_date,
    isFinal: is_final,
  }));
  return { month: snapshot.id, currency, fetchedAt: field?.fetched_at ?? null, rates };
}

function encodeField({ fetchedAt, rates }: MonthlyRates) {
  return {
    fetched_at: fetchedAt,
    rates: rates.map(({ currency, ...rate }) => toSnakeCaseKeys(rate)),
  };
}

/** A fetched rate replaces a pending one, and never a final one. */
function mergeRates(cached: MonthlyRates, fetched: MonthlyRates): MonthlyRates {
  const ratesByPrecedence = [
    ...cached.rates,
    ...fetched.rates,
    ...cached.rates.filter(rate => rate.isFinal),
  ];
  const rateByDate = new Map(ratesByPrecedence.map(rate => [rate.date, rate]));
  return { ...fetched, rates: [...rateByDate.values()] };
}

/** Returns one entry for each combination of `months` and `currencies`. */
export async function readMonthlyRates(
  months: readonly string[],
  currencies: string[],
): Promise<MonthlyRates[]> {
  const snapshots = await getFirestore().getAll(...months.map(getMonthReference), {
    fieldMask: currencies,
  });
  return snapshots.flatMap(snapshot => currencies.map(currency => decodeField(snapshot, currency)));
}

/** Returns the entries as stored, so that concurrent callers agree on every final rate. */
export function storeMonthlyRates(entries: readonly MonthlyRates[]): Promise<MonthlyRates[]> {
  const entriesByMonth = groupItems(entries, entry => entry.month);
  const references = [...entriesByMonth.keys()].map(getMonthReference);
  const fieldMask = removeDuplicates(entries.map(entry => entry.currency));
  return getFirestore().runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...references, { fieldMask });
    return snapshots.flatMap(snapshot => {
      const mergedEntries = (entriesByMonth.get(snapshot.id) ?? []).map(entry =>
        mergeRates(decodeField(snapshot, entry.currency), entry),
      );
      const fields = mergedEntries.map(entry => [entry.currency, encodeField(entry)]);
      transaction.set(snapshot.ref, Object.fromEntries(fields), { merge: true });
      return mergedEntries;
    });
  });
}
