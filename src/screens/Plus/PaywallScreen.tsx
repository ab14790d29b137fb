import { Screen } from '../../components/Screen';

export default function PaywallScreen() {
  return <Screen title="Paywall" />;
}
