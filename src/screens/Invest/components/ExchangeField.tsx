import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../../components/PickerSheet';
import { SelectField } from '../../../components/SelectField';
import { EXCHANGE_CURRENCIES, EXCHANGE_IDS, OTHER_EXCHANGE } from '../../../domain/exchanges';
import { getExchangeLabel } from '../viewmodel/holdingLabels';

interface ExchangeFieldProps {
  exchange: string;
  onSelect(exchange: string): void;
}

export function ExchangeField({ exchange, onSelect }: ExchangeFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    ...EXCHANGE_IDS.map(id => ({ value: id, subtitle: EXCHANGE_CURRENCIES[id] })),
    { value: OTHER_EXCHANGE, subtitle: t('invest.editor.otherExchangeHint') },
  ].map(option => ({ ...option, title: getExchangeLabel(t, option.value) }));
  return (
    <>
      <SelectField
        label={t('invest.editor.exchange')}
        value={getExchangeLabel(t, exchange)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('invest.editor.exchange')}
          options={options}
          selectedValue={exchange}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
