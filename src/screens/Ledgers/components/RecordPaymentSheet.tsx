import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { SelectField } from '../../../components/SelectField';
import { FormTextField } from '../../../components/TextField';
import { createSettlementFormSchema } from '../../../domain/ledgers/forms';
import type { LedgerWithMembers } from '../../../domain/ledgers/ledger';
import type { Account } from '../../../domain/records/account';
import type { Transfer } from '../../../domain/settleUp';
import { useNextSettlementId } from '../../../hooks/settlements';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { AccountPickerSheet } from '../../shared/AccountPicker';
import { useLedgerTexts } from '../viewmodel/useLedgerTexts';
import { useSettlementActions } from '../viewmodel/useSettlementActions';

interface RecordPaymentSheetProps {
  ledger: LedgerWithMembers;
  transfer: Transfer;
  onDismiss(): void;
}

function PaymentForm(props: RecordPaymentSheetProps & { settlementId: string }) {
  const { ledger, transfer, settlementId, onDismiss } = props;
  const { t, formatter } = useTranslator();
  const { recording, recordPayment } = useSettlementActions(ledger);
  const [account, setAccount] = useState<Account | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const owed = { amount: transfer.amount, currency: ledger.baseCurrency };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSettlementFormSchema(owed, formatter.decimalSeparator)),
    defaultValues: { amount: formatter.formatForInput(transfer.amount) },
  });

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={t('ledgers.settle.amountHint')}
        prefix={ledger.baseCurrency}
        inputMode="decimal"
        selectTextOnFocus
      />
      <SelectField
        label={t('ledgers.settle.postToAccount')}
        hint={t('ledgers.settle.postHint')}
        value={account?.name ?? t('common.none')}
        onPress={() => setIsPickerOpen(true)}
      />
      <ErrorNotice error={recording.error} />
      <Button
        label={t('ledgers.settle.record')}
        isLoading={recording.isPending || recording.isSuccess}
        onPress={handleSubmit(({ amount }) =>
          recordPayment(
            { settlementId, transfer: { ...transfer, amount } },
            account?.id ?? null,
            onDismiss,
          ),
        )}
      />
      {isPickerOpen && (
        <AccountPickerSheet
          accountId={account?.id ?? null}
          emptyOption={{ title: t('common.none'), onSelect: () => setAccount(null) }}
          onSelect={setAccount}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function RecordPaymentSheet(props: RecordPaymentSheetProps) {
  const idQuery = useNextSettlementId(props.ledger.id, props.transfer);
  const title = useLedgerTexts(props.ledger).getTransferTitle(props.transfer);
  return (
    <BottomSheet title={title} onDismiss={props.onDismiss}>
      <QueryView query={idQuery} skeleton={null}>
        {settlementId => <PaymentForm {...props} settlementId={settlementId} />}
      </QueryView>
    </BottomSheet>
  );
}
