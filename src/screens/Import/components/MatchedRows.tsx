import { getCategoryAppearance, TRANSFER_APPEARANCE } from '../../../components/appearance';
import { SwitchRow } from '../../../components/SwitchRow';
import { indexById } from '../../../domain/collections';
import type { ImportedTransaction } from '../../../domain/csv/importDrafts';
import { getSignedAmount, type TransferMatch } from '../../../domain/csv/transferMatching';
import { useAccounts } from '../../../hooks/accounts';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { ImportPlan } from '../../../services/importPreview';
import { RowSection } from './RowSection';

interface MatchedRowsProps {
  plan: ImportPlan;
  unmatchedRowIds: readonly string[];
  onChange(rowId: string, isMatched: boolean): void;
}

interface ListedRow {
  row: ImportedTransaction;
  match?: TransferMatch;
}

/** The rows that are imported as transfers, each with a switch that rejects the match. */
export function MatchedRows({ plan, unmatchedRowIds, onChange }: MatchedRowsProps) {
  const { t, formatter } = useTranslator();
  const { data: accounts = [] } = useAccounts();
  const accountById = indexById([...accounts, ...plan.newAccounts]);
  const listedRows: ListedRow[] = [
    ...plan.transferMatches.map(match => ({ row: match.row, match })),
    ...plan.unmatchedRows.map(row => ({ row })),
  ].sort((left, right) => right.row.createdAt - left.row.createdAt);

  function describeMatch({ transfer, counterpart }: TransferMatch): string {
    return t(`dataTransfer.import.${counterpart ? 'mergedTransfer' : 'storedTransfer'}`, {
      source: accountById.get(transfer.accountId)?.name,
      destination: accountById.get(transfer.toAccountId ?? '')?.name,
    });
  }

  function renderRow({ row, match }: ListedRow) {
    const date = formatter.formatDate(row.date, 'dayMonthYear');
    const amount = formatter.formatAmount(getSignedAmount(row), { isSigned: true });
    const outcome = match ? describeMatch(match) : t('dataTransfer.import.notTransfer');
    return (
      <SwitchRow
        title={row.merchant ?? row.note ?? t('dataTransfer.import.noDescription')}
        subtitle={`${date} · ${amount} ${row.currency}\n${outcome}`}
        appearance={match ? TRANSFER_APPEARANCE : getCategoryAppearance(undefined)}
        isOn={!unmatchedRowIds.includes(row.id)}
        onChange={isMatched => onChange(row.id, isMatched)}
      />
    );
  }

  return (
    <RowSection
      title={t('dataTransfer.import.transfers')}
      rows={listedRows}
      getKey={({ row }) => row.id}
      renderRow={renderRow}
    />
  );
}
