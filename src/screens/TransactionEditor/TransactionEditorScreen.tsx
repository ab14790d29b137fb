import { Screen } from '../../components/Screen';

export default function TransactionEditorScreen() {
  return <Screen title="TransactionEditor" />;
}
