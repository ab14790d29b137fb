import { Screen } from '../../components/Screen';

export default function AccountsScreen() {
  return <Screen title="Accounts" />;
}
