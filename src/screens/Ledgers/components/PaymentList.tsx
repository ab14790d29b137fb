import { useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import type { LedgerWithMembers } from '../../../domain/ledgers/ledger';
import { useSession } from '../../../hooks/appContext';
import { usePayments } from '../../../hooks/settlements';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { Payment } from '../../../services/settlements';
import { AccountPickerSheet } from '../../shared/AccountPicker';
import { SETTLEMENT_APPEARANCE, useLedgerTexts } from '../viewmodel/useLedgerTexts';
import { useSettlementActions } from '../viewmodel/useSettlementActions';

/** The recorded payments. A party can post one to an account and undo their own record. */
export function PaymentList({ ledger }: { ledger: LedgerWithMembers }) {
  const { t, formatter } = useTranslator();
  const { userId } = useSession();
  const query = usePayments(ledger.id);
  const { getPaymentTitle, formatActivityTime } = useLedgerTexts(ledger);
  const { postPayment, undoPayment } = useSettlementActions(ledger);
  const [sheet, setSheet] = useState<{ payment: Payment; step: 'menu' | 'account' } | null>(null);
  const closeSheet = () => setSheet(null);

  const canPost = ({ fromUser, toUser, isPosted }: Payment) =>
    !isPosted && (fromUser === userId || toUser === userId);

  function renderPayment(payment: Payment) {
    const when = formatActivityTime(payment.createdAt);
    const hasActions = canPost(payment) || payment.isRecordedByUser;
    return (
      <ListRow
        key={`${payment.authorId}/${payment.settlementId}`}
        appearance={SETTLEMENT_APPEARANCE}
        title={getPaymentTitle(payment)}
        subtitle={payment.isPosted ? t('ledgers.settle.posted', { when }) : when}
        value={formatter.formatAmount(payment.amount)}
        hasChevron={hasActions}
        onPress={hasActions ? () => setSheet({ payment, step: 'menu' }) : undefined}
      />
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
        {payments =>
          payments.length > 0 && (
            <Section title={t('ledgers.settle.payments')}>
              <Card>{payments.map(renderPayment)}</Card>
            </Section>
          )
        }
      </QueryView>
      {sheet?.step === 'menu' && (
        <BottomSheet title={getPaymentTitle(sheet.payment)} layout="rows" onDismiss={closeSheet}>
          {canPost(sheet.payment) && (
            <ListRow
              appearance={{ icon: 'wallet-outline', accent: 'indigo' }}
              title={t('ledgers.settle.postToAccount')}
              subtitle={t('ledgers.settle.postHint')}
              isMultiline
              onPress={() => setSheet({ ...sheet, step: 'account' })}
            />
          )}
          {sheet.payment.isRecordedByUser && (
            <ListRow
              appearance={{ icon: 'undo', accent: 'rose' }}
              title={t('ledgers.settle.undo')}
              onPress={() => {
                closeSheet();
                void undoPayment(sheet.payment);
              }}
            />
          )}
        </BottomSheet>
      )}
      {sheet?.step === 'account' && (
        <AccountPickerSheet
          accountId={null}
          onSelect={account => postPayment(sheet.payment, account.id)}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
