import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { FormTextField } from '../../components/TextField';
import type { AccountFields } from '../../domain/records/account';

interface BalanceFieldProps<Values extends FieldValues, Output>
  extends Pick<AccountFields, 'kind' | 'currency'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
}

/** Has a sign button, because the decimal keypad of iOS has no minus key. */
export function BalanceField<Values extends FieldValues, Output>({
  kind,
  currency,
  ...fieldProps
}: BalanceFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const text: string = field.value;
  return (
    <FormTextField
      {...fieldProps}
      label={kind === 'credit_card' ? t('accounts.detail.owed') : t('accounts.form.balance')}
      prefix={currency}
      placeholder="0"
      inputMode="decimal"
      trailing={
        <IconButton
          icon="plus-minus-variant"
          label={t('accounts.form.changeSign')}
          onPress={() => field.onChange(text.startsWith('-') ? text.slice(1) : `-${text}`)}
        />
      }
    />
  );
}
