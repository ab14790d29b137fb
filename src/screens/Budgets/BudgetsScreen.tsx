import { Screen } from '../../components/Screen';

export default function BudgetsScreen() {
  return <Screen title="Budgets" />;
}
