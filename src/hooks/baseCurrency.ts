import { previewBaseCurrency } from '../services/baseCurrency';
import { useRateFetch } from './rates';
import { useLocalQuery } from './useLocalQuery';

/** Answers from the rate cache at once, and again when the missing rates have been fetched. */
export function useBaseCurrencyPreview(newCurrency: string) {
  const preview = useLocalQuery({
    queryKey: ['baseCurrencyPreview', newCurrency],
    tableNames: ['transactions', 'accounts', 'fx_rates', 'profiles'],
    load: session => previewBaseCurrency(session, newCurrency),
  });
  useRateFetch(preview.data?.currencies ?? [], preview.data?.dates ?? []);
  return preview;
}
