import { Screen } from '../../components/Screen';

export default function TransactionsScreen() {
  return <Screen title="Transactions" />;
}
