import { Screen } from '../../components/Screen';

export default function AccountEditorScreen() {
  return <Screen title="AccountEditor" />;
}
