import { useState } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { Transfer } from '../../domain/settleUp';
import { useSession } from '../../hooks/appContext';
import { useSuggestedTransfers } from '../../hooks/settlements';
import { useTranslator } from '../../i18n/TranslatorProvider';
import type { ScreenProps } from '../../navigation/routes';
import type { LedgerOverview } from '../../services/ledgerOverview';
import { MemberAvatar } from '../shared/MemberAvatar';
import { useMemberLabels } from '../shared/useMemberLabels';
import { BalanceHeadline } from './components/BalanceHeadline';
import { LedgerGate } from './components/LedgerGate';
import { PaymentList } from './components/PaymentList';
import { RecordPaymentSheet } from './components/RecordPaymentSheet';
import { useLedgerTexts } from './viewmodel/useLedgerTexts';

function SettleUp({ overview }: { overview: LedgerOverview }) {
  const { ledger } = overview;
  const { t, formatter } = useTranslator();
  const { userId } = useSession();
  const transfers = useSuggestedTransfers(overview);
  const getLabel = useMemberLabels(ledger);
  const { getTransferTitle } = useLedgerTexts(ledger);
  const [openTransfer, setOpenTransfer] = useState<Transfer | null>(null);

  function renderTransfer(transfer: Transfer) {
    const { fromUserId, toUserId, amount } = transfer;
    const isParty = fromUserId === userId || toUserId === userId;
    return (
      <ListRow
        key={`${fromUserId}/${toUserId}`}
        leading={<MemberAvatar {...getLabel(fromUserId === userId ? toUserId : fromUserId)} />}
        title={getTransferTitle(transfer)}
        subtitle={isParty ? t('ledgers.settle.record') : t('ledgers.settle.othersRecord')}
        subtitleColor={isParty ? 'primary' : 'muted'}
        isMultiline
        value={formatter.formatAmount(amount)}
        valueColor={toUserId === userId ? 'positive' : 'text'}
        onPress={isParty ? () => setOpenTransfer(transfer) : undefined}
      />
    );
  }

  return (
    <Screen title={t('ledgers.settle.title')}>
      <BalanceHeadline overview={overview} />
      {transfers.length === 0 ? (
        <Card>
          <EmptyState
            icon="check-circle-outline"
            title={t('ledgers.settle.settledTitle')}
            message={t('ledgers.settle.settled')}
          />
        </Card>
      ) : (
        <Section title={t('ledgers.settle.suggested')}>
          <Card>{transfers.map(renderTransfer)}</Card>
        </Section>
      )}
      <PaymentList ledger={ledger} />
      {openTransfer && (
        <RecordPaymentSheet
          ledger={ledger}
          transfer={openTransfer}
          onDismiss={() => setOpenTransfer(null)}
        />
      )}
    </Screen>
  );
}

export function SettleUpScreen({ route }: ScreenProps<'SettleUp'>) {
  return (
    <LedgerGate ledgerId={route.params.ledgerId}>
      {overview => <SettleUp overview={overview} />}
    </LedgerGate>
  );
}
