import { getCategoryAppearance } from '../../../components/appearance';
import type { Appearance } from '../../../components/IconBadge';
import type { ListRowProps } from '../../../components/ListRow';
import { toCalendarDate } from '../../../domain/dates';
import type { LedgerWithMembers } from '../../../domain/ledgers/ledger';
import type {
  LedgerEntry,
  Settlement,
  SettlementFields,
} from '../../../domain/records/ledgerEntry';
import type { Transfer } from '../../../domain/settleUp';
import { useSession } from '../../../hooks/appContext';
import { useToday } from '../../../hooks/useToday';
import { isSameYear, markEstimate } from '../../../i18n/messages';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { Activity, EntryActivity } from '../../../services/ledgerOverview';
import { useMemberLabels } from '../../shared/useMemberLabels';

export const SETTLEMENT_APPEARANCE: Appearance = { icon: 'handshake-outline', accent: 'emerald' };
const DELETED_APPEARANCE: Appearance = { icon: 'trash-can-outline', accent: 'slate' };

/** Returns the functions that put a ledger's records into the user's words. */
export function useLedgerTexts(ledger: LedgerWithMembers) {
  const { t, formatter } = useTranslator();
  const { userId, platform } = useSession();
  const today = useToday();
  const getLabel = useMemberLabels(ledger);

  /** Another member's clock can be ahead by any amount, so `instant` is capped at the present. */
  function formatActivityTime(instant: number): string {
    const pastInstant = Math.min(instant, platform.clock.getTime());
    const date = toCalendarDate(pastInstant);
    const dateStyle = isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear';
    return formatter.formatInstant(pastInstant, date === today ? 'time' : dateStyle);
  }

  function describeParties(tense: 'suggested' | 'recorded', fromId: string, toId: string): string {
    const perspective = fromId === userId ? 'outgoing' : toId === userId ? 'incoming' : 'other';
    return t(`ledgers.settle.parties.${tense}.${perspective}`, {
      from: getLabel(fromId).name,
      to: getLabel(toId).name,
    });
  }

  function getPaymentTitle({ fromUser, toUser }: SettlementFields): string {
    return describeParties('recorded', fromUser, toUser);
  }

  function getEntryTitle({ merchant, note, categoryName, isRefund }: LedgerEntry): string {
    const typeLabel = isRefund ? t('transactions.refund') : t('transactions.types.expense');
    return merchant ?? note ?? categoryName ?? typeLabel;
  }

  function describeEntry({ record, conversion }: EntryActivity): ListRowProps {
    const { categoryIcon: icon, categoryColor: color, isRefund } = record;
    const action = record.deleted ? 'deleted' : record.version > 1 ? 'edited' : 'added';
    const original = formatter.formatMoney(record.amount, record.currency);
    const row: ListRowProps = {
      appearance: getCategoryAppearance(icon && color ? { icon, color } : null),
      title: getEntryTitle(record),
      subtitle: describeChange(action, record),
      valueColor: isRefund ? 'positive' : 'text',
    };
    if (!conversion) {
      return { ...row, value: original, valueDetail: t('common.notConverted') };
    }
    const amountText = formatter.formatAmount(conversion.amount, { isSigned: isRefund });
    return {
      ...row,
      value: markEstimate(amountText, conversion.isFinal),
      valueDetail: record.currency === ledger.baseCurrency ? undefined : original,
    };
  }

  function describeChange(
    action: 'added' | 'edited' | 'deleted' | 'recorded' | 'undone',
    { authorId, updatedAt }: LedgerEntry | Settlement,
  ): string {
    const name = getLabel(authorId).name;
    return t(`ledgers.activity.${action}`, { name, when: formatActivityTime(updatedAt) });
  }

  function describeSettlement(record: Settlement): ListRowProps {
    return {
      appearance: SETTLEMENT_APPEARANCE,
      title: getPaymentTitle(record),
      subtitle: describeChange(record.deleted ? 'undone' : 'recorded', record),
      value: formatter.formatAmount(record.amount),
    };
  }

  return {
    formatActivityTime,
    getEntryTitle,
    getPaymentTitle,
    getTransferTitle: ({ fromUserId, toUserId }: Transfer) =>
      describeParties('suggested', fromUserId, toUserId),
    describeActivity(activity: Activity): ListRowProps {
      const row =
        activity.kind === 'entry' ? describeEntry(activity) : describeSettlement(activity.record);
      return activity.record.deleted
        ? { ...row, appearance: DELETED_APPEARANCE, titleColor: 'muted', valueColor: 'muted' }
        : row;
    },
  };
}
