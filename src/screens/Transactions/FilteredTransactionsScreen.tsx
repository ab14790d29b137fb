import { Screen } from '../../components/Screen';

export default function FilteredTransactionsScreen() {
  return <Screen title="FilteredTransactions" />;
}
