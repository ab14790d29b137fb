import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { Appearance } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useApp } from '../../hooks/appContext';
import { useHasPlus } from '../../hooks/plus';
import type { ScreenProps } from '../../navigation/routes';
import { PurchasePanel } from './components/PurchasePanel';
import { SubscriptionTerms } from './components/SubscriptionTerms';
import { useStyles } from './PaywallScreen.styles';
import { usePurchaseViewModel } from './viewmodel/usePurchaseViewModel';
import { useSubscriptionStatus } from './viewmodel/useSubscriptionStatus';

const BENEFITS = [
  { key: 'advisor', icon: 'creation-outline', accent: 'amber' },
  { key: 'capture', icon: 'microphone-outline', accent: 'violet' },
  { key: 'ledgers', icon: 'account-multiple-outline', accent: 'emerald' },
] as const satisfies readonly (Appearance & { key: string })[];

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { billing } = useApp().platform;
  const hasPlus = useHasPlus();
  const status = useSubscriptionStatus();
  const viewModel = usePurchaseViewModel();
  const isShortScreen = useIsShortScreen();

  const restoreButton = (
    <Button
      variant="text"
      isCompact
      label={t('plus.restore')}
      isLoading={viewModel.pendingMethod === 'restore'}
      isDisabled={!viewModel.canRestore}
      onPress={viewModel.restorePlus}
    />
  );
  const subscriberButtons = (
    <>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button
        variant="text"
        label={t('plus.manage')}
        onPress={() => billing.openSubscriptionSettings()}
      />
    </>
  );

  return (
    <Screen
      kind="modal"
      title={null}
      actions={!hasPlus && restoreButton}
      hasFooterPanel
      footer={hasPlus ? subscriberButtons : <PurchasePanel viewModel={viewModel} />}
    >
      <View style={styles.header}>
        {!isShortScreen && <Logo />}
        <Text role="heading" variant="title" align="center">
          {hasPlus ? t('plus.activeTitle') : t('plus.title')}
        </Text>
        <Text color={hasPlus ? 'positive' : 'muted'} align="center" aria-live="polite">
          {hasPlus ? status : t('plus.tagline')}
        </Text>
      </View>
      <Stack gap="sm">
        <Card>
          {BENEFITS.map(({ key, ...appearance }) => (
            <ListRow
              key={key}
              isMultiline
              appearance={appearance}
              title={t(`plus.benefits.${key}.title`)}
              subtitle={t(`plus.benefits.${key}.body`)}
            />
          ))}
        </Card>
        <Text variant="caption" color="muted" align="center">
          {t('plus.alwaysFree')}
        </Text>
      </Stack>
      {!hasPlus && <SubscriptionTerms viewModel={viewModel} />}
    </Screen>
  );
}
