import { useTranslation } from 'react-i18next';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/appContext';
import { useSyncState } from '../../../hooks/sync';
import type { LedgerOverview } from '../../../services/ledgerOverview';
import { UnconvertedNotice } from '../../shared/UnconvertedNotice';
import { useOwnBalance } from '../viewmodel/useOwnBalance';

const STATUS_COLORS = { live: 'positive', connecting: 'warning', offline: 'muted' } as const;

function ConnectionStatus() {
  const { t } = useTranslation();
  const { isLive } = useSyncState();
  const onlineStatus = isLive ? 'live' : 'connecting';
  const status = useIsOnline() ? onlineStatus : 'offline';
  return (
    <Text variant="detail" color={STATUS_COLORS[status]}>
      {`● ${t(`ledgers.detail.${status}`)}`}
    </Text>
  );
}

/** The user's own balance, and how current and complete it is. */
export function BalanceHeadline({ overview }: { overview: LedgerOverview }) {
  const { t } = useTranslation();
  const { direction, amount } = useOwnBalance(overview);
  const { unconvertedCount, isFinal } = overview.balances;
  return (
    <>
      <HeadlineAmount
        label={t(`ledgers.detail.${direction}`)}
        labelAccessory={<ConnectionStatus />}
        amount={amount}
        currency={overview.ledger.baseCurrency}
      />
      <UnconvertedNotice count={unconvertedCount} />
      {!isFinal && (
        <Text variant="caption" color="muted">
          {t('ledgers.detail.estimated')}
        </Text>
      )}
    </>
  );
}
