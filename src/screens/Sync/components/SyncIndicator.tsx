import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useSyncSummary } from '../viewmodel/useSyncSummary';

export function SyncIndicator() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, title } = useSyncSummary();
  return (
    <IconButton
      icon={icon}
      color={tone}
      label={t('sync.indicator', { status: title })}
      onPress={() => navigation.navigate('SyncHistory')}
    />
  );
}
