import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { LedgerBalances } from '../../../domain/ledgers/balances';

/** Renders nothing when every entry is converted at a final rate. */
export function BalanceCaveat({ balances }: { balances: LedgerBalances }) {
  const { t } = useTranslation();
  const { unconvertedCount: count, isFinal } = balances;
  if (count > 0) {
    return <Notice tone="warning" message={t('common.unconvertedCount', { count })} />;
  }
  return isFinal ? null : (
    <Text variant="caption" color="muted">
      {t('ledgers.detail.estimated')}
    </Text>
  );
}
