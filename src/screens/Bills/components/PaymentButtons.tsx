import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { Stack } from '../../../components/Stack';
import type { DueBill } from '../../../domain/billSchedule';
import type { BillActions } from '../viewmodel/useBillActions';
import { PaymentSheet } from './PaymentSheet';

/** The three ways to settle the next occurrence of a bill. */
export function PaymentButtons({ dueBill, actions }: { dueBill: DueBill; actions: BillActions }) {
  const { t } = useTranslation();
  // The sheet keeps its occurrence if another device settles it in the meantime.
  const [sheetBill, setSheetBill] = useState<DueBill | null>(null);
  return (
    <Stack gap="sm">
      <Button
        label={t(`bills.${dueBill.bill.type}.payLong`)}
        onPress={() => actions.payBill(dueBill)}
      />
      <Columns>
        <Button
          variant="outline"
          label={t('bills.otherAmount')}
          onPress={() => setSheetBill(dueBill)}
        />

        <Button
          variant="outline"
          label={t('bills.skip')}
          onPress={() => actions.skipBill(dueBill)}
        />
      </Columns>
      {sheetBill && (
        <PaymentSheet
          bill={sheetBill.bill}
          onPay={amount => actions.payAmount(sheetBill, amount)}
          onDismiss={() => setSheetBill(null)}
        />
      )}
    </Stack>
  );
}
