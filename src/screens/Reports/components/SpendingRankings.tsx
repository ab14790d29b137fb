import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { type QueryState, QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import type { DateRange } from '../../../domain/dates';
import { addShares, type Total } from '../../../domain/totals';
import type { TransactionFilter } from '../../../domain/transactionFilter';
import { useProfile } from '../../../hooks/appContext';
import { useCurrencyTotals, useTopMerchants } from '../../../hooks/totals';
import { getCurrencyName } from '../../../i18n/currencyNames';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { TotalRow } from './TotalRow';

interface RankingProps<Item> {
  title: string;
  query: QueryState<Item[]>;
  children(totals: Item[]): ReactNode;
}

/** Renders nothing for an empty list. */
function Ranking<Item extends Total>({ title, query, children }: RankingProps<Item>) {
  return query.data?.length === 0 ? null : (
    <Section title={title}>
      <QueryView query={query} skeleton={<Skeleton rowCount={2} />}>
        {totals => <Card>{children(totals)}</Card>}
      </QueryView>
    </Section>
  );
}

/** The expenses of `range` by currency and by merchant. */
export function SpendingRankings({ range }: { range: DateRange }) {
  const { t, formatter, language } = useTranslator();
  const navigation = useNavigation();
  const { baseCurrency } = useProfile();

  function openExpenses(title: string, filter: TransactionFilter): void {
    navigation.navigate('FilteredTransactions', {
      title,
      filter: { range, type: 'expense', ...filter },
    });
  }

  return (
    <>
      <Ranking title={t('reports.byCurrency')} query={useCurrencyTotals(range)}>
        {totals =>
          addShares(totals).map(total => {
            const { currency, originalAmount, sharePercentage } = total;
            const name = getCurrencyName(language, currency);
            return (
              <TotalRow
                key={currency}
                total={total}
                title={name}
                valueDetail={
                  currency === baseCurrency
                    ? undefined
                    : formatter.formatMoney(originalAmount, currency)
                }
                footer={<ProgressBar label={name} fraction={sharePercentage / 100} />}
                onPress={() => openExpenses(name, { currency })}
              />
            );
          })
        }
      </Ranking>
      <Ranking title={t('reports.topMerchants')} query={useTopMerchants(range)}>
        {totals =>
          totals.map(total => (
            <TotalRow
              key={total.merchant}
              total={total}
              title={total.merchant}
              appearance={{ icon: 'storefront-outline', accent: 'slate' }}
              onPress={() => openExpenses(total.merchant, { merchant: total.merchant })}
            />
          ))
        }
      </Ranking>
    </>
  );
}
