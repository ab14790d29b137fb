import { Screen } from '../../components/Screen';

export default function DashboardScreen() {
  return <Screen title="Dashboard" />;
}
