import { ListRow } from '../../../components/ListRow';
import { isPendingCreation, listActiveMembers } from '../../../domain/ledgers/ledger';
import { markEstimate } from '../../../i18n/messages';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { LedgerOverview } from '../../../services/ledgerOverview';
import { LEDGER_APPEARANCE } from '../../shared/LedgerPicker';
import { useOwnBalance } from '../viewmodel/useOwnBalance';

export function LedgerRow({ overview, onPress }: { overview: LedgerOverview; onPress(): void }) {
  const { t, formatter } = useTranslator();
  const { ledger, balances } = overview;
  const { direction, amount } = useOwnBalance(overview);
  const isFinal = balances.isFinal && balances.unconvertedCount === 0;
  return (
    <ListRow
      appearance={LEDGER_APPEARANCE}
      title={ledger.name}
      subtitle={
        isPendingCreation(ledger)
          ? t('ledgers.list.pending')
          : t('ledgers.list.memberCount', { count: listActiveMembers(ledger).length })
      }
      value={markEstimate(formatter.formatMoney(amount, ledger.baseCurrency), isFinal)}
      valueColor={direction === 'owed' ? 'positive' : 'text'}
      valueDetail={t(`ledgers.list.${direction}`)}
      onPress={onPress}
    />
  );
}
