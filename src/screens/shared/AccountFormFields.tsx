import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_APPEARANCES } from '../../components/appearance';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { FormTextField } from '../../components/TextField';
import type { AccountFormOutput, AccountFormValues } from '../../domain/accountForm';
import { ACCOUNT_KINDS } from '../../domain/records/account';
import { BalanceField } from './BalanceField';
import { CurrencyField } from './CurrencyPicker';

interface AccountFormFieldsProps {
  control: Control<AccountFormValues, unknown, AccountFormOutput>;
  /** Disables the currency and hides the balance. */
  isExistingAccount?: boolean;
}

/** The fields of an account, in Onboarding and in the account editor. */
export function AccountFormFields({ control, isExistingAccount }: AccountFormFieldsProps) {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: currency } = useController({ control, name: 'currency' });
  return (
    <>
      <FormTextField control={control} name="name" label={t('accounts.form.name')} />
      <FieldFrame label={t('accounts.form.kind')}>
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
      <CurrencyField
        currency={currency.value}
        hint={t('accounts.form.currencyHint')}
        isDisabled={isExistingAccount}
        onSelect={currency.onChange}
      />
      {!isExistingAccount && (
        <BalanceField
          control={control}
          name="balance"
          kind={kind.value}
          currency={currency.value}
        />
      )}
    </>
  );
}
