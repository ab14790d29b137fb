import { useDeferredValue, useState } from 'react';
import type { TransactionFilter } from '../../../domain/transactionFilter';
import { useHasTransactions } from '../../../hooks/transactions';
import { usePeriodSelection } from '../../shared/usePeriodSelection';

type ChipFilter = Pick<TransactionFilter, 'accountId' | 'categoryId' | 'ledgerId'>;

export type TransactionsViewModel = ReturnType<typeof useTransactionsViewModel>;

export function useTransactionsViewModel() {
  const period = usePeriodSelection();
  const { data: hasTransactions } = useHasTransactions();
  const [searchText, setSearchText] = useState('');
  const [chipFilter, setChipFilter] = useState<ChipFilter>({});
  const [view, setView] = useState<'month' | 'allMonths' | 'calendar'>('month');
  const [pickedDate, setPickedDate] = useState<string | null>(null);

  const searchTerm = useDeferredValue(searchText.trim());
  const isSearching = searchTerm !== '';
  const isAllMonths = isSearching || view === 'allMonths';
  const isCalendar = !isSearching && view === 'calendar';
  const selectedDate = isCalendar ? pickedDate : null;
  const periodFilter: TransactionFilter = {
    ...chipFilter,
    range: isAllMonths ? undefined : period.range,
    searchText: isSearching ? searchTerm : undefined,
  };

  return {
    period,
    hasTransactions,
    searchText,
    chipFilter,
    isAllMonths,
    isCalendar,
    selectedDate,
    periodFilter,
    listFilter: selectedDate
      ? { ...periodFilter, range: { startDate: selectedDate, endDate: selectedDate } }
      : periodFilter,
    hasFilters: isSearching || Object.values(chipFilter).some(value => value !== undefined),
    setSearchText,
    changeFilter: (changes: ChipFilter) => setChipFilter({ ...chipFilter, ...changes }),
    clearFilters() {
      setChipFilter({});
      setSearchText('');
    },
    selectMonth(month: string) {
      period.selectMonth(month);
      setPickedDate(null);
      setSearchText('');
      setView(view === 'allMonths' ? 'month' : view);
    },
    selectAllMonths: () => setView('allMonths'),
    toggleCalendar() {
      setSearchText('');
      setView(isCalendar ? 'month' : 'calendar');
    },
    toggleDate: (date: string) => setPickedDate(date === pickedDate ? null : date),
  };
}
