import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldFrameProps } from '../../components/FieldFrame';
import { PickerSheet } from '../../components/PickerSheet';
import { SelectField } from '../../components/SelectField';
import { moveToFront } from '../../domain/collections';
import { CURRENCIES, getCurrency } from '../../domain/currencies';
import { useAccounts } from '../../hooks/accounts';
import { useApp } from '../../hooks/appContext';
import { useRecentChoices } from '../../hooks/recentChoices';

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
  const { t } = useTranslation();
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
      options={moveToFront(CURRENCIES, firstCodes, ({ code }) => code).map(({ code, name }) => ({
        value: code,
        title: code,
        subtitle: name,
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
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('common.currency')}
        value={`${currency} · ${getCurrency(currency).name}`}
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
