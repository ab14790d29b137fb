import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/ChoiceField';
import {
  EXCHANGE_CURRENCIES,
  EXCHANGE_IDS,
  findExchange,
  OTHER_EXCHANGE,
} from '../../../domain/exchanges';
import { getExchangeLabel } from '../viewmodel/holdingLabels';

interface ExchangeFieldProps {
  exchange: string;
  onSelect(exchange: string): void;
}

export function ExchangeField({ exchange, onSelect }: ExchangeFieldProps) {
  const { t } = useTranslation();

  const options = [
    ...EXCHANGE_IDS.map(id => ({ value: id, subtitle: EXCHANGE_CURRENCIES[id] })),
    { value: OTHER_EXCHANGE, subtitle: t('invest.editor.otherExchangeHint') },
  ].map(option => ({ ...option, title: getExchangeLabel(t, option.value) }));
  return (
    <ChoiceField
      label={t('invest.editor.exchange')}
      options={options}
      value={findExchange(exchange) ?? OTHER_EXCHANGE}
      onSelect={onSelect}
    />
  );
}
