import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { FormTextField } from '../../../components/TextField';
import { createPaymentFormSchema } from '../../../domain/billForm';
import type { Bill } from '../../../domain/records/bill';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useAmountContext } from '../viewmodel/useAmountContext';

interface PaymentSheetProps {
  bill: Bill;
  onPay(amount: string): Promise<void>;
  /** Also called after a payment. */
  onDismiss(): void;
}

function PaymentForm({ bill, onPay, onDismiss }: PaymentSheetProps) {
  const { t, formatter } = useTranslator();
  const payment = useMutation({
    mutationFn: (amount: string) => onPay(amount),
    onSuccess: onDismiss,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPaymentFormSchema(bill.currency, useAmountContext())),
    defaultValues: { amount: formatter.formatForInput(bill.amount) },
  });
  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t(`bills.${bill.type}.amountPaid`)}
        hint={t('bills.otherAmountHint', {
          amount: formatter.formatMoney(bill.amount, bill.currency),
        })}
        prefix={bill.currency}
        inputMode="decimal"
        selectTextOnFocus
      />
      <ErrorNotice error={payment.error} />
      <Button
        label={t('common.save')}
        isLoading={payment.isPending || payment.isSuccess}
        onPress={handleSubmit(({ amount }) => payment.mutate(amount))}
      />
    </>
  );
}

/** Pays one occurrence with another amount than the bill's. */
export function PaymentSheet(props: PaymentSheetProps) {
  return (
    <BottomSheet title={props.bill.name} onDismiss={props.onDismiss}>
      <PaymentForm {...props} />
    </BottomSheet>
  );
}
