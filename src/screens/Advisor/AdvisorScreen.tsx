import { Screen } from '../../components/Screen';

export default function AdvisorScreen() {
  return <Screen title="Advisor" />;
}
