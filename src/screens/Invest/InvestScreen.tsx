import { Screen } from '../../components/Screen';

export default function InvestScreen() {
  return <Screen title="Invest" />;
}
