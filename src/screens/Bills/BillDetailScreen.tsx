import { Screen } from '../../components/Screen';

export default function BillDetailScreen() {
  return <Screen title="BillDetail" />;
}
