import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/Section';
import { indexById } from '../../domain/collections';
import type { TransactionFilter } from '../../domain/transactionFilter';
import { groupByDay, type TransactionListItem } from '../../domain/transactionList';
import { useAccounts } from '../../hooks/accounts';
import { useProfile } from '../../hooks/appContext';
import { useCategories } from '../../hooks/categories';
import { useLedgers } from '../../hooks/ledgers';
import { useTransactionPages } from '../../hooks/transactions';
import { useToday } from '../../hooks/useToday';
import { getDayLabel } from '../../i18n/messages';
import { useTranslator } from '../../i18n/TranslatorProvider';
import type { RowContext } from './describeTransaction';
import { useStyles } from './TransactionList.styles';
import { TransactionRow } from './TransactionRow';
import { useDeleteTransactionWithUndo } from './useDeleteTransactionWithUndo';

interface TransactionListProps {
  filter: TransactionFilter;
  /** Scrolls with the rows, inside the screen's horizontal padding. */
  header?: ReactElement;
  emptyState?: ReactElement;
}

function useRowContext(): RowContext {
  const translator = useTranslator();
  const { baseCurrency } = useProfile();
  const { data: accounts } = useAccounts();
  const { data: categories } = useCategories();
  const { data: ledgers } = useLedgers();
  return useMemo(
    () => ({
      translator,
      baseCurrency,
      accountById: indexById(accounts ?? []),
      categoryById: indexById(categories ?? []),
      ledgerById: indexById(ledgers ?? []),
    }),
    [translator, baseCurrency, accounts, categories, ledgers],
  );
}

/** Transactions grouped by day. It scrolls itself, so its screen sets `isScrollable={false}`. */
export function TransactionList({ filter, header, emptyState }: TransactionListProps) {
  const styles = useStyles();
  const today = useToday();
  const rowContext = useRowContext();
  const { t, formatter } = rowContext.translator;
  const deleteTransaction = useDeleteTransactionWithUndo();
  const query = useTransactionPages(filter);
  const items = useMemo(() => groupByDay(query.data?.pages ?? []), [query.data]);

  function renderItem({ item }: { item: TransactionListItem }) {
    if (item.kind === 'day') {
      return (
        <View style={styles.dayHeader}>
          <SectionHeader
            title={getDayLabel(rowContext.translator, item.date, today)}
            value={
              item.netAmount === null
                ? undefined
                : formatter.formatAmount(item.netAmount, { isSigned: true })
            }
          />
        </View>
      );
    }
    return (
      <TransactionRow
        {...item.transaction}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
        context={rowContext}
        onDelete={deleteTransaction}
      />
    );
  }

  return (
    <ScreenList
      data={query.error ? [] : items}
      renderItem={renderItem}
      keyExtractor={item => (item.kind === 'day' ? item.date : item.transaction.id)}
      getItemType={item => item.kind}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.dayHeader}>
          <QueryView query={query}>
            {() =>
              emptyState ?? (
                <EmptyState icon="swap-vertical" message={t('transactions.emptyFilter')} />
              )
            }
          </QueryView>
        </View>
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
    />
  );
}
