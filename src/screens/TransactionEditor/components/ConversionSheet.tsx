import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/TextField';
import { createConversionFormSchema } from '../../../domain/conversionForm';
import { Decimal } from '../../../domain/decimal';
import { useProfile } from '../../../hooks/appContext';
import { useFormatter } from '../../../i18n/TranslatorProvider';
import type { TransactionForm } from '../viewmodel/useTransactionForm';

interface ConversionSheetProps {
  transactionForm: TransactionForm;
  onDismiss(): void;
}

const PLACEHOLDER_RATE_DIGIT_COUNT = 6;

function ConversionFields({ transactionForm, onDismiss }: ConversionSheetProps) {
  const { t } = useTranslation();
  const { decimalSeparator, formatForInput } = useFormatter();
  const { baseCurrency } = useProfile();
  const { values, preview, account, toAccount, changeValues } = transactionForm;
  const isTransfer = values.type === 'transfer';
  const amountCurrency = (isTransfer ? toAccount : account)?.currency ?? baseCurrency;
  const rateCurrency =
    values.manualRateCurrency ?? (values.currency === baseCurrency ? amountCurrency : baseCurrency);
  const currentRate = (rateCurrency === baseCurrency ? preview?.base : preview?.account)?.rate;
  const currentAmount = (isTransfer ? preview?.received : preview?.account)?.amount;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createConversionFormSchema(amountCurrency, decimalSeparator)),
    defaultValues: {
      rate: formatForInput(values.manualRate ?? ''),
      amount: formatForInput((isTransfer ? values.toAmount : values.chargedAmount) ?? ''),
    },
  });
  const submitForm = handleSubmit(({ rate, amount }) => {
    changeValues(
      isTransfer
        ? { toAmount: amount }
        : { chargedAmount: amount, manualRate: rate, manualRateCurrency: rate && rateCurrency },
    );
    onDismiss();
  });

  return (
    <>
      {!isTransfer && (
        <FormTextField
          control={control}
          name="rate"
          label={t('editor.conversion.rateLabel')}
          hint={t('editor.conversion.rateHint')}
          prefix={`1 ${values.currency} = ${rateCurrency}`}
          placeholder={
            currentRate &&
            formatForInput(
              new Decimal(currentRate).toSignificantDigits(PLACEHOLDER_RATE_DIGIT_COUNT).toString(),
            )
          }
          inputMode="decimal"
        />
      )}
      {amountCurrency !== values.currency && (
        <FormTextField
          control={control}
          name="amount"
          label={
            isTransfer ? t('editor.conversion.receivedLabel') : t('editor.conversion.chargedLabel')
          }
          hint={isTransfer ? t('editor.conversion.rateHint') : t('editor.conversion.chargedHint')}
          prefix={amountCurrency}
          placeholder={currentAmount && formatForInput(currentAmount)}
          inputMode="decimal"
        />
      )}
      <Button label={t('common.done')} onPress={submitForm} />
    </>
  );
}

/** Takes a typed rate and a charged amount, or the amount that a transfer's destination received. */
export function ConversionSheet(props: ConversionSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('editor.conversion.title')} onDismiss={props.onDismiss}>
      <ConversionFields {...props} />
    </BottomSheet>
  );
}
