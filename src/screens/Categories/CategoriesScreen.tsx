import { Screen } from '../../components/Screen';

export default function CategoriesScreen() {
  return <Screen title="Categories" />;
}
