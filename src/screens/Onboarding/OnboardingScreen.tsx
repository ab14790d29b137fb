import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/appContext';
import { AccountFormFields } from '../shared/AccountFormFields';
import { CurrencyField } from '../shared/CurrencyPicker';
import { PrivacyNotice } from '../shared/PrivacyNotice';
import { ONBOARDING_STEPS, useOnboardingViewModel } from './viewmodel/useOnboardingViewModel';

interface StepProps {
  stepIndex: number;
  title: string;
  introduction?: string;
  footer: ReactNode;
  onBack(): void;
}

function Step({
  stepIndex,
  title,
  introduction,
  footer,
  onBack,
  children,
}: PropsWithChildren<StepProps>) {
  const { t } = useTranslation();
  const stepCount = ONBOARDING_STEPS.length;
  const stepLabel = t('auth.onboarding.step', { step: stepIndex + 1, stepCount });
  return (
    <Screen title={stepLabel} hasFooterPanel footer={footer} onBack={onBack}>
      <ProgressBar label={stepLabel} fraction={(stepIndex + 1) / stepCount} />
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {introduction !== undefined && <Text color="muted">{introduction}</Text>}
      </Stack>
      {children}
    </Screen>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { sessionManager } = useApp();
  const viewModel = useOnboardingViewModel();
  const { stepIndex, goBack } = viewModel;

  switch (ONBOARDING_STEPS[stepIndex]) {
    case 'currency':
      return (
        <Step
          stepIndex={stepIndex}
          title={t('auth.onboarding.currencyTitle')}
          introduction={t('auth.onboarding.currencyIntro')}
          footer={<Button label={t('common.continue')} onPress={viewModel.confirmCurrency} />}
          onBack={sessionManager.signOut}
        >
          <CurrencyField
            label={t('auth.onboarding.baseCurrency')}
            currency={viewModel.baseCurrency}
            onSelect={viewModel.selectBaseCurrency}
          />
        </Step>
      );
    case 'account':
      return (
        <Step
          stepIndex={stepIndex}
          title={t('auth.onboarding.accountTitle')}
          introduction={t('auth.onboarding.accountIntro')}
          footer={
            <>
              <Button label={t('common.continue')} onPress={viewModel.submitAccount} />
              <Button
                variant="text"
                label={t('auth.onboarding.skip')}
                onPress={viewModel.skipAccount}
              />
            </>
          }
          onBack={goBack}
        >
          <AccountFormFields control={viewModel.accountControl} />
        </Step>
      );
    default:
      return (
        <Step
          stepIndex={stepIndex}
          title={t('auth.onboarding.privacyTitle')}
          footer={
            <>
              <ErrorNotice error={viewModel.error} />
              <Button
                label={t('auth.onboarding.finish')}
                isLoading={viewModel.isFinishing}
                onPress={viewModel.finishOnboarding}
              />
            </>
          }
          onBack={goBack}
        >
          <Card>
            <SwitchRow
              title={t('privacy.usageStats')}
              subtitle={t('privacy.usageStatsHint')}
              isOn={viewModel.usageStats}
              onChange={viewModel.setUsageStats}
            />
          </Card>
          <PrivacyNotice />
        </Step>
      );
  }
}
