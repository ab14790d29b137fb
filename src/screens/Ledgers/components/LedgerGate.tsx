import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useLedgerOverview } from '../../../hooks/ledgers';
import type { LedgerOverview } from '../../../services/ledgerOverview';
import { LedgerNotices } from './LedgerNotices';

interface LedgerGateProps {
  ledgerId: string;
  children(overview: LedgerOverview): ReactNode;
}

/** Renders the screen of a ledger, or its loading, error or no-longer-a-member state. */
export function LedgerGate({ ledgerId, children }: LedgerGateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLedgerOverview(ledgerId);
  if (query.data && !query.error) {
    return children(query.data);
  }
  return (
    <Screen title={t('ledgers.ledger')}>
      <LedgerNotices ledgerId={ledgerId} />
      <QueryView query={query} skeleton={<Skeleton hasHeadline />}>
        {() => (
          <EmptyState
            icon="account-multiple-remove-outline"
            message={t('ledgers.detail.gone')}
            action={{
              label: t('ledgers.detail.backToLedgers'),
              onPress: () => navigation.dispatch(StackActions.popTo('Ledgers')),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
