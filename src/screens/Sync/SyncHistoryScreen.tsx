import { Screen } from '../../components/Screen';

export default function SyncHistoryScreen() {
  return <Screen title="SyncHistory" />;
}
