import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { EXCHANGE_CURRENCIES, findExchange } from '../../../domain/exchanges';
import { createHoldingFormSchema, type HoldingFormValues } from '../../../domain/holdingForm';
import { createRandomId } from '../../../domain/ids';
import type { SymbolMatch } from '../../../domain/quotes';
import type { Account } from '../../../domain/records/account';
import type { WithId } from '../../../domain/records/fields';
import type { HoldingFields } from '../../../domain/records/holding';
import { useAccounts } from '../../../hooks/accounts';
import { useSaveHolding } from '../../../hooks/portfolio';
import type { Formatter } from '../../../i18n/formatter';
import { useTranslator } from '../../../i18n/TranslatorProvider';

const NEW_HOLDING_VALUES: HoldingFormValues = {
  symbol: '',
  name: '',
  exchange: 'US',
  currency: EXCHANGE_CURRENCIES.US,
  accountId: null,
  quantity: '',
  avgCost: '',
  manualPrice: '',
};

export function canHoldInvestments({ kind, archived }: Account): boolean {
  return kind === 'investment' && !archived;
}

function toFormValues(holding: HoldingFields, { formatForInput }: Formatter): HoldingFormValues {
  const { symbol, exchange, currency, accountId } = holding;
  return {
    symbol,
    name: holding.name ?? '',
    exchange,
    currency,
    accountId,
    quantity: formatForInput(holding.quantity),
    avgCost: formatForInput(holding.avgCost),
    manualPrice: formatForInput(holding.manualPrice ?? ''),
  };
}

export function useHoldingEditorViewModel(holding: WithId<HoldingFields> | undefined) {
  const { t, formatter } = useTranslator();
  const accountsQuery = useAccounts();
  const saving = useSaveHolding();
  // A second press of Save writes the same record again, not a duplicate.
  const [id] = useState(() => holding?.id ?? createRandomId());
  const [confirmedSymbol, setConfirmedSymbol] = useState(holding?.symbol ?? '');
  const form = useForm({
    resolver: zodResolver(createHoldingFormSchema(formatter.decimalSeparator)),
    defaultValues: holding ? toFormValues(holding, formatter) : NEW_HOLDING_VALUES,
  });
  const { control } = form;
  const [symbol, exchange, currency, selectedAccountId] = useWatch({
    control,
    name: ['symbol', 'exchange', 'currency', 'accountId'],
  });
  const accountId = selectedAccountId ?? accountsQuery.data?.find(canHoldInvestments)?.id ?? null;
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  function setField(name: keyof HoldingFormValues, value: string): void {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  /** The costs of an existing holding are in its currency, so only the user changes that. */
  function suggestCurrency(listingCurrency: string): void {
    if (!holding) {
      setField('currency', listingCurrency);
    }
  }

  return {
    control,
    accountsQuery,
    exchange,
    currency,
    accountId,
    searchText: symbol === confirmedSymbol ? '' : symbol,
    error: saving.error,
    isSaving: saving.isPending || saving.isSuccess,
    setField,
    selectMatch(match: SymbolMatch) {
      setConfirmedSymbol(match.symbol);
      (['symbol', 'name', 'exchange'] as const).forEach(name => setField(name, match[name]));
      suggestCurrency(match.currency);
    },
    selectExchange(newExchange: string) {
      const exchangeId = findExchange(newExchange);
      setConfirmedSymbol(symbol);
      setField('exchange', newExchange);
      if (exchangeId) {
        suggestCurrency(EXCHANGE_CURRENCIES[exchangeId]);
      }
    },
    submitForm: form.handleSubmit(fields =>
      saving.mutate(
        { id, fields: { ...fields, accountId }, newAccountName: t('invest.editor.newAccountName') },
        { onSuccess: leaveScreen },
      ),
    ),
  };
}
