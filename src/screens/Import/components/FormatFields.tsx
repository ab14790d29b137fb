import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/ChoiceField';
import { SwitchRow } from '../../../components/SwitchRow';
import { DECIMAL_SEPARATORS } from '../../../domain/csv/amountCells';
import { findExportKind } from '../../../domain/csv/exportFormat';
import { getSeparatorLabel } from '../../../i18n/importMessages';
import type { ImportChoices, ImportLayout, ImportPlan } from '../../../services/importPreview';
import { CurrencyField } from '../../shared/CurrencyPicker';

interface FormatFieldsProps {
  layout: ImportLayout;
  plan: ImportPlan;
  onChange(changes: ImportChoices): void;
}

export function EncodingField(props: { encoding: string; onSelect(encoding: string): void }) {
  const { t } = useTranslation();
  const scriptByEncoding = t('dataTransfer.import.encodings', { returnObjects: true });
  return (
    <ChoiceField
      label={t('dataTransfer.import.encoding')}
      options={Object.entries(scriptByEncoding).map(([value, subtitle]) => ({
        value,
        title: value,
        subtitle,
      }))}
      value={props.encoding}
      onSelect={props.onSelect}
    />
  );
}

/** Shows only the formats that the file leaves open. */
export function FormatFields({ layout, plan, onChange }: FormatFieldsProps) {
  const { table, settings, account } = layout;
  const { t } = useTranslation();
  return (
    <>
      {!findExportKind(table.header) && (
        <Card>
          <SwitchRow
            title={t('dataTransfer.import.invertSigns')}
            subtitle={t('dataTransfer.import.invertSignsHint')}
            isOn={settings.isSignInverted}
            onChange={isSignInverted => onChange({ isSignInverted })}
          />
        </Card>
      )}
      {plan.dateOrder.options.length > 1 && (
        <ChoiceField
          label={t('dataTransfer.import.dateOrder')}
          options={plan.dateOrder.options.map(value => ({
            value,
            title: t(`dataTransfer.import.dateOrders.${value}`),
          }))}
          value={plan.dateOrder.value}
          onSelect={dateOrder => onChange({ dateOrder })}
        />
      )}
      {plan.decimalSeparator.options.length > 1 && (
        <ChoiceField
          label={t('dataTransfer.import.decimalSeparator')}
          options={DECIMAL_SEPARATORS.map(value => ({
            value,
            title: getSeparatorLabel(t, value),
          }))}
          value={plan.decimalSeparator.value}
          onSelect={decimalSeparator => onChange({ decimalSeparator })}
        />
      )}
      {settings.mapping.currency === undefined && (
        <CurrencyField
          hint={t('dataTransfer.import.currencyHint')}
          currency={settings.currency ?? account.currency}
          onSelect={currency => onChange({ currency })}
        />
      )}
    </>
  );
}
