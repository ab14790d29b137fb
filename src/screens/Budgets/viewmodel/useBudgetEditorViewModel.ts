import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useUndoToast } from '../../../components/ToastProvider';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { createBudgetFormSchema } from '../../../domain/budgetForm';
import { type BudgetProgress, computeAverageSpending } from '../../../domain/budgetProgress';
import { useProfile } from '../../../hooks/appContext';
import { useBudgetHistory, useSaveBudget, useUndoBudgetChange } from '../../../hooks/budgets';
import { useRequestNotificationPermission } from '../../../hooks/notifications';
import { useTranslator } from '../../../i18n/TranslatorProvider';

const SUGGESTIONS = [
  { labelKey: 'lastMonth', monthCount: 1 },
  { labelKey: 'average', monthCount: 3 },
] as const;

/** `initialBudget` prefills the form. */
export function useBudgetEditorViewModel(initialBudget: BudgetProgress) {
  const { month, plan, usage } = initialBudget;
  const { t, formatter } = useTranslator();
  const { baseCurrency } = useProfile();
  const offerUndo = useUndoToast();
  const saving = useSaveBudget();
  const { mutateAsync: undoChange } = useUndoBudgetChange();
  const { mutate: requestPermission } = useRequestNotificationPermission();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createBudgetFormSchema(baseCurrency, formatter.decimalSeparator)),
    defaultValues: {
      categoryId: initialBudget.categoryId,
      limit: usage ? formatter.formatForInput(usage.limit) : '',
      hasRollover: plan?.hasRollover ?? false,
    },
  });
  const { field: categoryField } = useController({ control, name: 'categoryId' });
  const { field: rolloverField } = useController({ control, name: 'hasRollover' });
  const { data: history } = useBudgetHistory({ categoryId: categoryField.value, month });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const suggestions = SUGGESTIONS.flatMap(({ labelKey, monthCount }) => {
    const amount =
      history && computeAverageSpending(history.earlier.slice(0, monthCount), baseCurrency);
    if (!amount) {
      return [];
    }
    return {
      label: t(`budgets.editor.${labelKey}`, { amount: formatter.formatAmount(amount) }),
      onPress: () =>
        setValue('limit', formatter.formatForInput(amount), {
          shouldDirty: true,
          shouldValidate: true,
        }),
    };
  });

  return {
    control,
    categoryField,
    rolloverField,
    suggestions,
    /** The limit that a save replaces. */
    currentLimit: history?.current.plan?.limit,
    error: saving.error,
    isSaving: saving.isPending || saving.isSuccess,
    submitForm: handleSubmit(fields =>
      saving.mutate(
        { ...fields, month },
        {
          onSuccess() {
            requestPermission();
            leaveScreen();
          },
        },
      ),
    ),
    removeBudget: () =>
      saving.mutate(
        {
          categoryId: categoryField.value,
          month,
          limitAmount: null,
          currency: baseCurrency,
          hasRollover: false,
        },
        {
          onSuccess(change) {
            offerUndo(t('budgets.editor.removed'), () => undoChange(change));
            leaveScreen();
          },
        },
      ),
  };
}
