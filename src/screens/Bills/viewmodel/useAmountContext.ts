import type { AmountContext } from '../../../domain/billForm';
import { CURRENCIES } from '../../../domain/currencies';
import { useAccounts } from '../../../hooks/accounts';
import { useProfile } from '../../../hooks/appContext';
import { useRateLookup } from '../../../hooks/rates';
import { useToday } from '../../../hooks/useToday';
import { useFormatter } from '../../../i18n/TranslatorProvider';

const CURRENCY_CODES = CURRENCIES.map(currency => currency.code);

/** Returns what the validation of a typed amount depends on. */
export function useAmountContext(): AmountContext {
  const { decimalSeparator } = useFormatter();
  const { baseCurrency } = useProfile();
  const today = useToday();
  const { data: accounts = [] } = useAccounts();
  const { data: findRate = () => null } = useRateLookup(CURRENCY_CODES, [today]);
  const targetCurrencies = [baseCurrency, ...accounts.map(account => account.currency)];
  return { decimalSeparator, targetCurrencies, today, findRate };
}
