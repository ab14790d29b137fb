import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { PrivacyNotice } from '../../shared/PrivacyNotice';
import { usePurchaseViewModel } from '../viewmodel/usePurchaseViewModel';
import { useStyles } from './PurchasePanel.styles';

type PurchaseViewModel = ReturnType<typeof usePurchaseViewModel>;

function PurchaseNotice({ isOnline, error, outcome, retryRequests }: PurchaseViewModel) {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: retryRequests };
  if (!isOnline) {
    return <Notice icon="cloud-off-outline" message={t('plus.offline')} />;
  }
  if (outcome && outcome !== 'active') {
    return (
      <Notice
        icon={outcome === 'pending' ? 'clock-outline' : 'information-outline'}
        message={t(`plus.outcomes.${outcome}`)}
        action={retryAction}
      />
    );
  }
  return <ErrorNotice error={error} action={retryAction} />;
}

export function PurchasePanel() {
  const styles = useStyles();
  const { t } = useTranslation();
  const viewModel = usePurchaseViewModel();
  const { price, pendingMethod } = viewModel;
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);

  return (
    <View style={styles.panel}>
      <PurchaseNotice {...viewModel} />
      <Stack gap="xs">
        {price !== undefined && (
          <Text variant="figure" align="center">
            {t('plus.price', { price })}
          </Text>
        )}
        {viewModel.isPriceLoading && (
          <Text variant="subheading" color="muted" align="center">
            {t('plus.priceLoading')}
          </Text>
        )}
        <Text variant="caption" color="muted" align="center">
          {t(`plus.renewalTerms.${viewModel.store}`)}
        </Text>
      </Stack>
      <Stack gap="xs">
        <Button
          label={t('plus.purchase')}
          isLoading={pendingMethod === 'purchase'}
          isDisabled={!viewModel.canPurchase}
          onPress={viewModel.purchasePlus}
        />
        <View style={styles.links}>
          <Button
            variant="text"
            isCompact
            label={t('plus.restore')}
            isLoading={pendingMethod === 'restore'}
            isDisabled={!viewModel.canRestore}
            onPress={viewModel.restorePlus}
          />
          <Button variant="text" isCompact label={t('plus.terms')} onPress={viewModel.openTerms} />
          <Button
            variant="text"
            isCompact
            label={t('plus.privacy')}
            onPress={() => setIsPrivacyOpen(true)}
          />
        </View>
      </Stack>
      {isPrivacyOpen && (
        <BottomSheet title={t('plus.privacy')} onDismiss={() => setIsPrivacyOpen(false)}>
          <PrivacyNotice />
        </BottomSheet>
      )}
    </View>
  );
}
