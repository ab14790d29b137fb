import { getCategoryAppearance, TRANSFER_APPEARANCE } from '../../../components/appearance';
import { SwitchRow } from '../../../components/SwitchRow';
import { indexById } from '../../../domain/collections';
import type { ImportedTransaction } from '../../../domain/csv/importDrafts';
import { getSignedAmount, type RowMatch } from '../../../domain/csv/rowMatching';
import { useAccounts } from '../../../hooks/accounts';
import { useCategories } from '../../../hooks/categories';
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
  match?: RowMatch;
}

/** The rows that another transaction stands for, each with a switch that rejects the match. */
export function MatchedRows({ plan, unmatchedRowIds, onChange }: MatchedRowsProps) {
  const { t, formatter } = useTranslator();
  const { data: accounts = [] } = useAccounts();
  const accountById = indexById([...accounts, ...plan.newAccounts]);
  const { data: categories = [] } = useCategories();
  const findCategory = ({ categoryId }: ImportedTransaction) =>
    categories.find(({ id }) => id === categoryId);
  const listedRows: ListedRow[] = [
    ...plan.matches.map(match => ({ row: match.row, match })),
    ...plan.unmatchedRows.map(row => ({ row })),
  ].sort((left, right) => right.row.createdAt - left.row.createdAt);

  function describeMatch({ transaction, counterpart }: RowMatch): string {
    if (transaction.type !== 'transfer') {
      return t('dataTransfer.import.storedEntry', {
        name:
          transaction.merchant ??
          transaction.note ??
          findCategory(transaction)?.name ??
          t('dataTransfer.import.noDescription'),
        date: formatter.formatDate(transaction.date, 'dayMonth'),
      });
    }
    return t(`dataTransfer.import.${counterpart ? 'mergedTransfer' : 'storedTransfer'}`, {
      source: accountById.get(transaction.accountId)?.name,
      destination: accountById.get(transaction.toAccountId ?? '')?.name,
    });
  }

  function renderRow({ row, match }: ListedRow) {
    const date = formatter.formatDate(row.date, 'dayMonthYear');
    const amount = formatter.formatMoney(getSignedAmount(row), row.currency, { isSigned: true });
    const outcome = match ? describeMatch(match) : t('dataTransfer.import.notMatched');
    return (
      <SwitchRow
        title={row.merchant ?? row.note ?? t('dataTransfer.import.noDescription')}
        subtitle={`${date} · ${amount}\n${outcome}`}
        appearance={
          match?.transaction.type === 'transfer'
            ? TRANSFER_APPEARANCE
            : getCategoryAppearance(findCategory(match?.transaction ?? row))
        }
        isOn={!unmatchedRowIds.includes(row.id)}
        onChange={isMatched => onChange(row.id, isMatched)}
      />
    );
  }

  return (
    <RowSection
      title={t('dataTransfer.import.matchedRows')}
      rows={listedRows}
      getKey={({ row }) => row.id}
      renderRow={renderRow}
    />
  );
}
