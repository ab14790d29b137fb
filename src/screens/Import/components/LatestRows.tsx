import { getCategoryAppearance, TRANSFER_APPEARANCE } from '../../../components/appearance';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { indexById } from '../../../domain/collections';
import { type ImportedTransaction, isMoneyReceived } from '../../../domain/csv/importDrafts';
import { negateAmount } from '../../../domain/money';
import { useCategories } from '../../../hooks/categories';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { ImportPlan } from '../../../services/importPreview';

const SHOWN_ROW_COUNT = 4;

/** A sample of the rows as they were read, so that a wrong date order or sign is visible. */
export function LatestRows({ plan }: { plan: ImportPlan }) {
  const { t, formatter } = useTranslator();
  const { data: categories = [] } = useCategories();
  const categoryById = indexById([...categories, ...plan.newCategories]);

  function renderTransaction(transaction: ImportedTransaction) {
    const { id, type, amount, currency, date, merchant, note, categoryId } = transaction;
    const category = categoryById.get(categoryId ?? '');
    const isTransfer = type === 'transfer';
    const isReceived = isMoneyReceived(transaction);
    const fallbackTitle = t(`dataTransfer.import.${isTransfer ? 'transfer' : 'noDescription'}`);
    return (
      <ListRow
        key={id}
        title={merchant ?? note ?? category?.name ?? fallbackTitle}
        subtitle={formatter.formatDate(date, 'dayMonthYear')}
        appearance={isTransfer ? TRANSFER_APPEARANCE : getCategoryAppearance(category)}
        value={formatter.formatAmount(isReceived || isTransfer ? amount : negateAmount(amount), {
          isSigned: isReceived,
        })}
        valueColor={isReceived ? 'positive' : 'text'}
        valueDetail={currency}
      />
    );
  }

  return plan.transactions.length === 0 ? null : (
    <Section title={t('dataTransfer.import.latestRows')}>
      <Card>{plan.transactions.slice(-SHOWN_ROW_COUNT).reverse().map(renderTransaction)}</Card>
    </Section>
  );
}
