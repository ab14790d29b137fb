import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { type BillFormValues, createBillFormSchema, parseInterval } from '../../../domain/billForm';
import {
  getEditableDueDate,
  getScheduleStart,
  listFollowingDates,
  type ScheduledBill,
} from '../../../domain/billSchedule';
import { parseTypedAmount } from '../../../domain/formInputs';
import type { Account } from '../../../domain/records/account';
import { useProfile } from '../../../hooks/appContext';
import { useSaveBill } from '../../../hooks/bills';
import { useRequestNotificationPermission } from '../../../hooks/notifications';
import { useToday } from '../../../hooks/useToday';
import type { Formatter } from '../../../i18n/formatter';
import { getFieldErrorMessage } from '../../../i18n/messages';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useAmountContext } from './useAmountContext';

const PREVIEW_DATE_COUNT = 2;

export interface BillEditorInput {
  /** Null for a new bill. */
  previous: ScheduledBill | null;
  accounts: Account[];
}

function getNewValues(accounts: Account[], baseCurrency: string, today: string): BillFormValues {
  const account = accounts.find(({ archived }) => !archived);
  return {
    type: 'expense',
    name: '',
    amount: '',
    currency: account?.currency ?? baseCurrency,
    accountId: account?.id ?? null,
    categoryId: null,
    sharing: { ledgerId: null, splitWeights: null },
    frequency: 'monthly',
    interval: '1',
    dueDate: today,
    endDate: null,
    remindDays: 1,
  };
}

function getStoredValues(previous: ScheduledBill, formatter: Formatter): BillFormValues {
  const { bill } = previous;
  return {
    ...bill,
    amount: formatter.formatForInput(bill.amount),
    sharing: { ledgerId: bill.ledgerId, splitWeights: bill.splitWeights },
    interval: String(bill.interval),
    dueDate: getEditableDueDate(previous),
  };
}

/** Returns the due dates after the chosen one; none while the interval is invalid. */
function previewDueDates(previous: ScheduledBill | null, values: BillFormValues): string[] {
  const { value: intervalText } = parseInterval(values.interval);
  if (intervalText === undefined) {
    return [];
  }
  const edit = { ...values, interval: Number(intervalText) };
  const schedule = { ...edit, ...getScheduleStart(previous, edit) };
  return listFollowingDates(schedule, values.dueDate, PREVIEW_DATE_COUNT);
}

export type BillEditorViewModel = ReturnType<typeof useBillEditorViewModel>;

export function useBillEditorViewModel({ previous, accounts }: BillEditorInput) {
  const { t, formatter } = useTranslator();
  const { baseCurrency } = useProfile();
  const today = useToday();
  const saving = useSaveBill();
  const { mutate: requestPermission } = useRequestNotificationPermission();
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(createBillFormSchema(useAmountContext(), previous?.bill.endDate ?? null)),
    defaultValues: previous
      ? getStoredValues(previous, formatter)
      : getNewValues(accounts, baseCurrency, today),
  });
  const { dirtyFields, errors, isDirty, isSubmitted } = formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const values = watch();
  const { currency } = values;
  const { value: amount } = parseTypedAmount(values.amount, currency, formatter.decimalSeparator);

  const changeValue: typeof setValue = (name, value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });

  return {
    control,
    values,
    money: amount === undefined ? null : { amount, currency },
    isNew: previous === null,
    followingDates: previewDueDates(previous, values),
    accountError: getFieldErrorMessage(t, errors.accountId?.message),
    endDateError: getFieldErrorMessage(t, errors.endDate?.message),
    hasFieldErrors: Object.keys(errors).length > 0,
    error: saving.error,
    isSaving: saving.isPending || saving.isSuccess,
    changeValue,
    selectType(type: BillFormValues['type']) {
      if (type !== values.type) {
        changeValue('type', type);
        changeValue('categoryId', null);
      }
    },
    /** The currency follows the account until the user has chosen one or typed an amount. */
    selectAccount(account: Account) {
      changeValue('accountId', account.id);
      if (values.amount === '' && !dirtyFields.currency) {
        setValue('currency', account.currency);
      }
    },
    submitForm: handleSubmit(output =>
      saving.mutate(
        { ...output, billId: previous?.bill.id },
        {
          onSuccess() {
            if (output.remindDays !== null) {
              requestPermission();
            }
            leaveScreen();
          },
        },
      ),
    ),
  };
}
