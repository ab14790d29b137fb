import { Screen } from '../../components/Screen';

export default function ExportScreen() {
  return <Screen title="Export" />;
}
