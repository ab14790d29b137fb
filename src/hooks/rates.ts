import { useQuery } from '@tanstack/react-query';
import { removeDuplicates } from '../domain/collections';
import { findRecomputationProgress } from '../repositories/conversionRepository';
import { loadRateLookup } from '../repositories/rateRepository';
import { ensureRates } from '../services/rates';
import { useIsOnline, useSession } from './appContext';
import { useLocalQuery } from './useLocalQuery';

/** Fetches the missing rates whenever the device is online. */
export function useRateFetch(currencies: readonly string[], dates: readonly string[]): void {
  const session = useSession();
  useQuery({
    queryKey: ['rateFetch', currencies, dates],
    queryFn: () => ensureRates(session, currencies, dates).then(() => null),
    enabled: useIsOnline(),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Answers from the cache at once, and again when the missing rates have been fetched. */
export function useRateLookup(currencies: readonly string[], dates: readonly string[]) {
  const sortedCurrencies = removeDuplicates(currencies).sort();
  const sortedDates = removeDuplicates(dates).sort();
  useRateFetch(sortedCurrencies, sortedDates);
  return useLocalQuery({
    queryKey: ['rateLookup', sortedCurrencies, sortedDates],
    tableNames: ['fx_rates'],
    load: ({ database }) => loadRateLookup(database, sortedCurrencies, sortedDates),
  });
}

/** The data is null unless transactions are being converted to a new base currency. */
export function useRecomputationProgress() {
  return useLocalQuery({
    queryKey: ['recomputationProgress'],
    tableNames: ['transactions', 'profiles'],
    load: ({ database }) => findRecomputationProgress(database),
  });
}
