import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { PrivacyNotice } from '../../shared/PrivacyNotice';
import type { PurchaseViewModel } from '../viewmodel/usePurchaseViewModel';
import { useStyles } from './SubscriptionTerms.styles';

/** The renewal terms and the links that the stores require beside a subscription offer. */
export function SubscriptionTerms({ viewModel }: { viewModel: PurchaseViewModel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);

  return (
    <View style={styles.terms}>
      <Text variant="caption" color="muted" align="center">
        {t(`plus.renewalTerms.${viewModel.store}`)}
      </Text>
      <View style={styles.links}>
        <Button variant="text" isCompact label={t('plus.terms')} onPress={viewModel.openTerms} />
        <Button
          variant="text"
          isCompact
          label={t('plus.privacy')}
          onPress={() => setIsPrivacyOpen(true)}
        />
      </View>
      {isPrivacyOpen && (
        <BottomSheet title={t('plus.privacy')} onDismiss={() => setIsPrivacyOpen(false)}>
          <PrivacyNotice />
        </BottomSheet>
      )}
    </View>
  );
}
