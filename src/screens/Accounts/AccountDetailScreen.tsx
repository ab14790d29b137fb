import { Screen } from '../../components/Screen';

export default function AccountDetailScreen() {
  return <Screen title="AccountDetail" />;
}
