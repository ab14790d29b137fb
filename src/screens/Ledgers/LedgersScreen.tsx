import { Screen } from '../../components/Screen';

export default function LedgersScreen() {
  return <Screen title="Ledgers" />;
}
