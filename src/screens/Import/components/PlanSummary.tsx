import { Card } from '../../../components/Card';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { StatRow } from '../../../components/StatRow';
import { getGainColor } from '../../../components/Text';
import { removeDuplicates } from '../../../domain/collections';
import type { ImportTotal } from '../../../domain/csv/importDrafts';
import { getAbsoluteAmount } from '../../../domain/money';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { ImportPlan } from '../../../services/importPreview';
import { useCountOptions } from '../../shared/useCountOptions';

const MAX_LISTED_NAME_COUNT = 12;

function joinNames(records: readonly { name: string }[]): string {
  const names = removeDuplicates(records.map(({ name }) => name));
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? ['…'] : [];
  return [...names.slice(0, MAX_LISTED_NAME_COUNT), ...ellipsis].join(', ');
}

/** The totals of an import, and what it creates and leaves out. */
export function PlanSummary({ plan, canSwapSigns }: { plan: ImportPlan; canSwapSigns: boolean }) {
  const { t, formatter } = useTranslator();
  const getCountOptions = useCountOptions();
  const { transactions, duplicateCount, newAccounts, newCategories } = plan;
  const [mainTotal, ...otherTotals] = plan.totals;
  const isAllIncome = transactions.length > 1 && transactions.every(row => row.type === 'income');
  const hasDetails = otherTotals.length + newAccounts.length + newCategories.length > 0;

  function renderTotal({ currency, transactionCount, net }: ImportTotal) {
    return (
      <ListRow
        key={currency}
        title={currency}
        subtitle={t('dataTransfer.import.transactionCount', getCountOptions(transactionCount))}
        appearance={{ icon: 'cash-multiple', accent: 'slate' }}
        value={formatter.formatAmount(net, { isSigned: true })}
      />
    );
  }

  return (
    <>
      {mainTotal && (
        <>
          <HeadlineAmount
            label={t('dataTransfer.import.net', getCountOptions(mainTotal.transactionCount))}
            amount={mainTotal.net}
            currency={mainTotal.currency}
          />
          <StatRow
            stats={[
              {
                label: t('dataTransfer.import.received'),
                value: formatter.formatAmount(mainTotal.received),
                color: getGainColor(mainTotal.received),
              },
              {
                label: t('dataTransfer.import.spent'),
                value: formatter.formatAmount(getAbsoluteAmount(mainTotal.spent)),
              },
              {
                label: t('dataTransfer.import.skippedLabel'),
                value: formatter.formatCount(plan.skippedRows.length),
                color: plan.skippedRows.length > 0 ? 'warning' : 'text',
              },
            ]}
          />
        </>
      )}
      {duplicateCount > 0 && (
        <Notice
          icon="check-circle-outline"
          tone="positive"
          title={mainTotal ? undefined : t('dataTransfer.import.nothingNewTitle')}
          message={t('dataTransfer.import.duplicates', getCountOptions(duplicateCount))}
        />
      )}
      {canSwapSigns && isAllIncome && (
        <Notice tone="warning" message={t('dataTransfer.import.allReceived')} />
      )}
      {hasDetails && (
        <Card>
          {otherTotals.map(renderTotal)}
          {newAccounts.length > 0 && (
            <ListRow
              title={t('dataTransfer.import.newAccounts', { count: newAccounts.length })}
              subtitle={joinNames(newAccounts)}
              isMultiline
              appearance={{ icon: 'wallet-plus-outline', accent: 'indigo' }}
            />
          )}
          {newCategories.length > 0 && (
            <ListRow
              title={t('dataTransfer.import.newCategories', { count: newCategories.length })}
              subtitle={joinNames(newCategories)}
              isMultiline
              appearance={{ icon: 'tag-plus-outline', accent: 'pink' }}
            />
          )}
        </Card>
      )}
    </>
  );
}
