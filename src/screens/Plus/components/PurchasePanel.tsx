import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { PurchaseViewModel } from '../viewmodel/usePurchaseViewModel';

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

/** The price and Purchase, with the outcome of the last attempt, for the screen's footer. */
export function PurchasePanel({ viewModel }: { viewModel: PurchaseViewModel }) {
  const { t } = useTranslation();
  const { price } = viewModel;

  return (
    <>
      <PurchaseNotice {...viewModel} />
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
      <Button
        label={t('plus.purchase')}
        isLoading={viewModel.pendingMethod === 'purchase'}
        isDisabled={!viewModel.canPurchase}
        onPress={viewModel.purchasePlus}
      />
    </>
  );
}
