import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_APPEARANCES } from '../../components/appearance';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { FormTextField } from '../../components/TextField';
import type { AccountFormOutput, AccountFormValues } from '../../domain/accountForm';
import { ACCOUNT_KINDS } from '../../domain/records/account';
import { CurrencyField } from './CurrencyPicker';

/** The fields of a new account, in Onboarding and in the account editor. */
export function AccountFormFields({
  control,
}: {
  control: Control<AccountFormValues, unknown, AccountFormOutput>;
}) {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: currency } = useController({ control, name: 'currency' });
  return (
    <>
      <FormTextField control={control} name="name" label={t('auth.onboarding.accountName')} />
      <FieldFrame label={t('auth.onboarding.accountKind')}>
        <ChipGroup>
          {ACCOUNT_KINDS.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`common.accountKinds.${option}`)}
              {...ACCOUNT_APPEARANCES[option]}
              isSelected={option === kind.value}
              onPress={() => kind.onChange(option)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <CurrencyField currency={currency.value} onSelect={currency.onChange} />
      <FormTextField
        control={control}
        name="balance"
        label={
          kind.value === 'credit_card'
            ? t('auth.onboarding.amountOwed')
            : t('auth.onboarding.balance')
        }
        prefix={currency.value}
        placeholder="0"
        inputMode="decimal"
      />
    </>
  );
}
