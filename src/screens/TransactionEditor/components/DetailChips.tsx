import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ACCOUNT_APPEARANCES } from '../../../components/appearance';
import { Chip, ChipRow } from '../../../components/Chip';
import { useToday } from '../../../hooks/useToday';
import { getDayLabel } from '../../../i18n/messages';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { AccountPickerSheet } from '../../shared/AccountPicker';
import { DatePickerSheet } from '../../shared/DatePicker';
import { LedgerSplitChip } from '../../shared/LedgerSplit/LedgerSplitControls';
import type { TransactionForm } from '../viewmodel/useTransactionForm';

interface DetailChipsProps {
  transactionForm: TransactionForm;
  receiptFile: string | null;
  /** A posted settlement names its ledger but is never shared. */
  isSettlement: boolean;
}

/** The prefilled details: account, date and, for an expense, ledger and refund. */
export function DetailChips({ transactionForm, receiptFile, isSettlement }: DetailChipsProps) {
  const translator = useTranslator();
  const { t } = translator;
  const navigation = useNavigation();
  const today = useToday();
  const [openPicker, setOpenPicker] = useState<'account' | 'date' | null>(null);
  const { values, account, preview, changeValues } = transactionForm;
  const accountLabel = account?.name ?? t('common.choose');
  const dateLabel = getDayLabel(translator, values.date, today);
  const closePicker = () => setOpenPicker(null);

  return (
    <ChipRow>
      {values.type !== 'transfer' && (
        <Chip
          icon={ACCOUNT_APPEARANCES[account?.kind ?? 'bank'].icon}
          label={accountLabel}
          accessibilityLabel={`${t('common.account')}, ${accountLabel}`}
          onPress={() => setOpenPicker('account')}
        />
      )}
      <Chip
        icon="calendar-blank-outline"
        label={dateLabel}
        accessibilityLabel={`${t('common.date')}, ${dateLabel}`}
        isAiFilled={transactionForm.isAiFilled('date')}
        onPress={() => setOpenPicker('date')}
      />
      {receiptFile !== null && (
        <Chip
          icon="paperclip"
          label={t('capture.photo.chip')}
          onPress={() => navigation.navigate('ReceiptPhoto', { receiptFile })}
        />
      )}
      {values.type === 'expense' && !isSettlement && (
        <LedgerSplitChip
          sharing={values}
          money={preview && { amount: preview.amount, currency: values.currency }}
          onChange={changeValues}
        />
      )}
      {values.type === 'expense' && (
        <Chip
          role="checkbox"
          icon="arrow-u-left-top"
          label={t('transactions.refund')}
          isSelected={values.isRefund}
          onPress={() => changeValues({ isRefund: !values.isRefund })}
        />
      )}
      {openPicker === 'account' && (
        <AccountPickerSheet
          accountId={values.accountId}
          onSelect={transactionForm.selectAccount}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'date' && (
        <DatePickerSheet
          title={t('common.date')}
          date={values.date}
          onSelect={date => changeValues({ date })}
          onDismiss={closePicker}
        />
      )}
    </ChipRow>
  );
}
