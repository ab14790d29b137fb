import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { TOTAL_APPEARANCE } from '../viewmodel/describeBudget';

export function SetTotalRow({ month }: { month: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('budgets.setTotal')}
      subtitle={t('budgets.setTotalHint')}
      appearance={TOTAL_APPEARANCE}
      isMultiline
      hasChevron
      onPress={() => navigation.navigate('BudgetEditor', { month, categoryId: null })}
    />
  );
}
