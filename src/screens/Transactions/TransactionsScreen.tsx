import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import type { ScreenProps } from '../../navigation/routes';
import { TransactionList } from '../shared/TransactionList';
import { FilterChips } from './components/FilterChips';
import { MonthCalendar } from './components/MonthCalendar';
import { useTransactionsViewModel } from './viewmodel/useTransactionsViewModel';

export function TransactionsScreen({ navigation }: ScreenProps<'Transactions'>) {
  const { t } = useTranslation();
  const viewModel = useTransactionsViewModel();
  const { isCalendar, selectedDate, chipFilter } = viewModel;

  function addTransaction(): void {
    navigation.navigate('TransactionEditor', {
      draft: { date: selectedDate ?? undefined, accountId: chipFilter.accountId },
    });
  }

  const emptyState = viewModel.hasFilters ? (
    <EmptyState
      icon="magnify"
      message={t('transactions.emptyFilter')}
      action={{
        label: t('transactions.clearFilters'),
        variant: 'secondary',
        onPress: viewModel.clearFilters,
      }}
    />
  ) : (
    <EmptyState
      icon="swap-vertical"
      message={viewModel.hasTransactions ? t('transactions.emptyPeriod') : t('transactions.empty')}
      action={{ label: t('transactions.add'), onPress: addTransaction }}
    />
  );

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.transactions')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={isCalendar ? 'format-list-bulleted' : 'calendar-month-outline'}
            label={isCalendar ? t('transactions.showList') : t('transactions.showCalendar')}
            onPress={viewModel.toggleCalendar}
          />
          <IconButton icon="plus" label={t('transactions.add')} onPress={addTransaction} />
        </>
      }
    >
      <Stack gap="xs" isInset>
        <SearchField
          label={t('transactions.searchLabel')}
          value={viewModel.searchText}
          onChangeText={viewModel.setSearchText}
        />
        <FilterChips viewModel={viewModel} />
      </Stack>
      <TransactionList
        filter={viewModel.listFilter}
        emptyState={emptyState}
        header={
          isCalendar ? (
            <MonthCalendar
              range={viewModel.period.range}
              filter={viewModel.periodFilter}
              selectedDate={selectedDate}
              onSelect={viewModel.toggleDate}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
