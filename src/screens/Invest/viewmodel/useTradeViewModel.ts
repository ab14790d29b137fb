import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useUndoToast } from '../../../components/ToastProvider';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { createTradeFormSchema } from '../../../domain/holdingForm';
import { applyTrade } from '../../../domain/trades';
import { useRecordTrade, useRestoreHolding } from '../../../hooks/portfolio';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { ModalRoutes } from '../../../navigation/routes';

export function useTradeViewModel({ kind, holding, marketPrice }: ModalRoutes['HoldingTrade']) {
  const { t, formatter } = useTranslator();
  const recording = useRecordTrade();
  const restoration = useRestoreHolding();
  const offerUndo = useUndoToast();
  const schema = createTradeFormSchema(kind, holding, formatter.decimalSeparator);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      quantity: '',
      price: formatter.formatForInput(marketPrice ?? ''),
      newShareCount: '',
      oldShareCount: '1',
    },
  });
  const validTrade = schema.safeParse(useWatch({ control: form.control })).data;
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  return {
    control: form.control,
    /** Undefined until the form is valid. */
    tradedHolding: validTrade && applyTrade(holding, validTrade),
    error: recording.error,
    isSaving: form.formState.isSubmitting || recording.isPending || recording.isSuccess,
    fillWholeQuantity: () =>
      form.setValue('quantity', formatter.formatForInput(holding.quantity), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    submitForm: form.handleSubmit(trade =>
      recording.mutate(
        { holdingId: holding.id, trade },
        {
          onSuccess(previousHolding) {
            offerUndo(t(`invest.trade.recorded.${kind}`), () =>
              restoration.mutateAsync(previousHolding),
            );
            leaveScreen();
          },
        },
      ),
    ),
  };
}
