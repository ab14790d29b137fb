import { Screen } from '../../components/Screen';

export default function BillsScreen() {
  return <Screen title="Bills" />;
}
