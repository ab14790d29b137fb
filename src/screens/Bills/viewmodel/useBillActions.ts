import { useRef } from 'react';
import { useErrorToast, useUndoToast } from '../../../components/ToastProvider';
import type { DueBill, Occurrence } from '../../../domain/billSchedule';
import { useApp } from '../../../hooks/appContext';
import { useBillMutations } from '../../../hooks/bills';
import { useTranslator } from '../../../i18n/TranslatorProvider';

/** After a tap the same button stands for another occurrence, which a double tap must not settle. */
const DOUBLE_TAP_INTERVAL_MS = 500;

function getNextOccurrence({ bill, nextDue }: DueBill): Occurrence {
  return { billId: bill.id, dueDate: nextDue };
}

export type BillActions = ReturnType<typeof useBillActions>;

/** Call it once per list, so that a double tap is also recognised when the rows move. */
export function useBillActions() {
  const { t, formatter } = useTranslator();
  const { clock } = useApp().platform;
  const offerUndo = useUndoToast();
  const showError = useErrorToast();
  const mutations = useBillMutations();
  const lastTapMs = useRef(-Infinity);

  function runOncePerTap(action: () => Promise<void>): void {
    const nowMs = clock.getTime();
    if (Math.abs(nowMs - lastTapMs.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastTapMs.current = nowMs;
      action().catch(showError);
    }
  }

  /** Rejects on failure, for a form that shows the error itself. */
  async function payAmount(dueBill: DueBill, amount?: string): Promise<void> {
    const { name, type } = dueBill.bill;
    const occurrence = getNextOccurrence(dueBill);
    await mutations.payBill({ ...occurrence, amount });
    offerUndo(t(`bills.${type}.paid`, { name }), () => mutations.undoPayment(occurrence));
  }

  async function skipOccurrence(dueBill: DueBill): Promise<void> {
    const occurrence = getNextOccurrence(dueBill);
    const date = formatter.formatDate(occurrence.dueDate, 'dayMonth');
    await mutations.skipBill(occurrence);
    offerUndo(t('bills.skippedToast', { name: dueBill.bill.name, date }), () =>
      mutations.undoSkip(occurrence),
    );
  }

  return {
    payAmount,
    payBill: (dueBill: DueBill) => runOncePerTap(() => payAmount(dueBill)),
    skipBill: (dueBill: DueBill) => runOncePerTap(() => skipOccurrence(dueBill)),
    undoSkip: (occurrence: Occurrence) => mutations.undoSkip(occurrence).catch(showError),
    pauseBill: (billId: string) => mutations.pauseBill(billId).catch(showError),
    resumeBill: (billId: string) => mutations.resumeBill(billId).catch(showError),
    deleteBill: (billId: string, onDeleted: () => void) =>
      mutations.deleteBill(billId).then(() => {
        offerUndo(t('bills.deleted'), () => mutations.restoreBill(billId));
        onDeleted();
      }, showError),
  };
}
