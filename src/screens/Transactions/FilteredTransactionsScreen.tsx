import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/TranslatorProvider';
import type { ScreenProps } from '../../navigation/routes';
import { TransactionList } from '../shared/TransactionList';

export function FilteredTransactionsScreen({ route }: ScreenProps<'FilteredTransactions'>) {
  const { formatDateRange } = useFormatter();
  const { title, filter } = route.params;
  return (
    <Screen title={title} isScrollable={false}>
      <TransactionList
        filter={filter}
        header={
          filter.range && (
            <Text variant="detail" color="muted">
              {formatDateRange(filter.range, 'dayMonthYear')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
