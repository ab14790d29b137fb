import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useSubscriptionStatus } from '../viewmodel/useSubscriptionStatus';

export function SubscriptionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('plus.subscription')}
      subtitle={useSubscriptionStatus()}
      appearance={{ icon: 'star-four-points-outline', accent: 'indigo' }}
      hasChevron
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
