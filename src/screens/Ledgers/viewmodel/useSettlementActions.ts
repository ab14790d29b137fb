import { useTranslation } from 'react-i18next';
import { useErrorToast, useUndoToast } from '../../../components/ToastProvider';
import type { Ledger } from '../../../domain/ledgers/ledger';
import type { SettlementFields } from '../../../domain/records/ledgerEntry';
import {
  usePostSettlement,
  useRecordSettlement,
  useUndoSettlement,
} from '../../../hooks/settlements';
import type { SettlementInput } from '../../../services/settlements';

export function useSettlementActions(ledger: Ledger) {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const showError = useErrorToast();
  const recording = useRecordSettlement();
  const undoing = useUndoSettlement();
  const posting = usePostSettlement();
  const merchant = t('ledgers.settle.postingTitle');

  const undoPayment = (settlement: SettlementFields) =>
    undoing.mutateAsync(settlement).catch(showError);

  return {
    recording,
    undoPayment,
    postPayment: (settlement: SettlementFields, accountId: string) =>
      posting.mutateAsync({ settlement, posting: { accountId, merchant } }).catch(showError),
    recordPayment(
      payment: Pick<SettlementInput, 'settlementId' | 'transfer'>,
      accountId: string | null,
      onRecorded: () => void,
    ) {
      recording.mutate(
        { ...payment, ledgerId: ledger.id, posting: accountId ? { accountId, merchant } : null },
        {
          onSuccess(settlement) {
            onRecorded();
            offerUndo(t('ledgers.settle.recordedToast'), () => undoing.mutateAsync(settlement));
          },
        },
      );
    },
  };
}
