import type { Appearance } from '../../../components/IconBadge';
import { toCalendarDate } from '../../../domain/dates';
import type { EntityName } from '../../../domain/records/entities';
import { getDayLabel } from '../../../i18n/messages';
import type { Translator } from '../../../i18n/translator';
import type { HistoryRow, RecordSummary } from '../../../services/syncHistory';

export type HistoryItem =
  | { kind: 'section'; key: string; title: string }
  | { kind: 'change'; key: string; row: HistoryRow; isFirst: boolean; isLast: boolean };

export const ENTITY_APPEARANCES: Record<EntityName, Appearance> = {
  profile: { icon: 'cog-outline', accent: 'slate' },
  account_group: { icon: 'folder-outline', accent: 'indigo' },
  account: { icon: 'wallet-outline', accent: 'indigo' },
  category: { icon: 'tag-multiple-outline', accent: 'pink' },
  transaction: { icon: 'swap-vertical', accent: 'blue' },
  budget: { icon: 'chart-donut', accent: 'indigo' },
  bill: { icon: 'calendar-clock-outline', accent: 'violet' },
  bill_payment: { icon: 'calendar-check-outline', accent: 'violet' },
  holding: { icon: 'chart-line', accent: 'violet' },
  ledger_entry: { icon: 'account-multiple-outline', accent: 'emerald' },
  settlement: { icon: 'handshake-outline', accent: 'emerald' },
  conflict: { icon: 'call-split', accent: 'amber' },
};

export function isUnsent({ syncStatus }: HistoryRow): boolean {
  return syncStatus === 'pending' || syncStatus === 'failed';
}

/** Returns null for a record without a name or an amount. */
export function getRecordLabel({ formatter }: Translator, record: RecordSummary): string | null {
  const { name, merchant, symbol, amount, currency } = record;
  const money = amount && currency ? formatter.formatMoney(amount, currency) : null;
  return merchant ?? name ?? symbol ?? money;
}

/** Returns `rows` with a heading before the unsent changes and before each day. */
export function groupHistoryRows(
  translator: Translator,
  rows: readonly HistoryRow[],
  today: string,
): HistoryItem[] {
  const sectionKeys = rows.map(row => (isUnsent(row) ? 'unsent' : toCalendarDate(row.at)));
  return rows.flatMap((row, index): HistoryItem[] => {
    const key = sectionKeys[index] ?? '';
    const isFirst = key !== sectionKeys[index - 1];
    const isLast = key !== sectionKeys[index + 1];
    const change = { kind: 'change', key: `${key}/${row.id}`, row, isFirst, isLast } as const;
    if (!isFirst) {
      return [change];
    }
    const title = isUnsent(row)
      ? translator.t('sync.notSentYet')
      : getDayLabel(translator, key, today);
    return [{ kind: 'section', key, title }, change];
  });
}
