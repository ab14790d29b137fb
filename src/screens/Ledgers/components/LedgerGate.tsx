import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useLedgerNotices, useLedgerOverview } from '../../../hooks/ledgers';
import type { LedgerOverview } from '../../../services/ledgerOverview';

function MissingLedger({ ledgerId }: { ledgerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notice = useLedgerNotices().data?.find(candidate => candidate.ledgerId === ledgerId);
  return (
    <EmptyState
      icon="account-multiple-remove-outline"
      title={notice && t(`ledgers.notices.${notice.reason}Title`, { name: notice.ledgerName })}
      message={notice ? t(`ledgers.notices.${notice.reason}`) : t('ledgers.detail.gone')}
      action={{
        label: t('ledgers.detail.backToLedgers'),
        onPress: () => navigation.dispatch(StackActions.popTo('Ledgers')),
      }}
    >
      {notice?.reason === 'plusRequired' && (
        <Button
          variant="text"
          label={t('ledgers.notices.seePlus')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </EmptyState>
  );
}

interface LedgerGateProps {
  ledgerId: string;
  children(overview: LedgerOverview): ReactNode;
}

/** Renders the screen of a ledger, or its loading, error or missing state. */
export function LedgerGate({ ledgerId, children }: LedgerGateProps) {
  const { t } = useTranslation();
  const query = useLedgerOverview(ledgerId);
  if (query.data && !query.error) {
    return children(query.data);
  }
  return (
    <Screen title={t('ledgers.ledger')}>
      <QueryView query={query} skeleton={<Skeleton hasHeadline />}>
        {() => <MissingLedger ledgerId={ledgerId} />}
      </QueryView>
    </Screen>
  );
}
