import { Screen } from '../../components/Screen';

export default function LedgerDetailScreen() {
  return <Screen title="LedgerDetail" />;
}
