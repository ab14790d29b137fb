import { useState } from 'react';
import type { FieldFrameProps } from '../../components/FieldFrame';
import { PickerSheet } from '../../components/PickerSheet';
import { SelectField } from '../../components/SelectField';
import { moveToFront } from '../../domain/collections';
import { CURRENCIES } from '../../domain/currencies';
import { useAccounts } from '../../hooks/accounts';
import { useApp } from '../../hooks/appContext';
import { useRecentChoices } from '../../hooks/recentChoices';
import { getCurrencyName } from '../../i18n/currencyNames';
import { useTranslator } from '../../i18n/TranslatorProvider';

interface CurrencyPickerProps {
  currency: string;
  onSelect(currency: string): void;
}

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CNY'];

export function CurrencyPickerSheet({
  currency,
  onSelect,
  onDismiss,
}: CurrencyPickerProps & { onDismiss(): void }) {
  const { t, language } = useTranslator();
  const { platform } = useApp();
  const { data: accounts = [] } = useAccounts();
  const { recentChoices, recordChoice } = useRecentChoices('currency');
  const firstCodes = [
    currency,
    ...recentChoices,
    ...accounts.map(account => account.currency),
    ...platform.device.getLocale().currencies,
    ...COMMON_CURRENCIES,
  ];
  return (
    <PickerSheet
      title={t('common.currency')}
      options={moveToFront(CURRENCIES, firstCodes, ({ code }) => code).map(({ code }) => ({
        value: code,
        title: code,
        subtitle: getCurrencyName(language, code),
      }))}
      selectedValue={currency}
      onSelect={code => {
        recordChoice(code);
        onSelect(code);
      }}
      onDismiss={onDismiss}
    />
  );
}

export function CurrencyField({
  currency,
  onSelect,
  ...fieldProps
}: CurrencyPickerProps & Partial<FieldFrameProps> & { isDisabled?: boolean }) {
  const { t, language } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('common.currency')}
        value={`${currency} · ${getCurrencyName(language, currency)}`}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <CurrencyPickerSheet
          currency={currency}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
