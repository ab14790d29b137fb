import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useBackButton } from '../../../components/useBackButton';
import { type AccountFormOutput, createAccountFormSchema } from '../../../domain/accountForm';
import { isCurrencyCode } from '../../../domain/currencies';
import { useApp } from '../../../hooks/appContext';
import { useCompleteOnboarding } from '../../../hooks/profile';
import { useTranslator } from '../../../i18n/TranslatorProvider';

export const ONBOARDING_STEPS = ['currency', 'account', 'privacy'] as const;

export function useOnboardingViewModel() {
  const { t, formatter } = useTranslator();
  const { device } = useApp().platform;
  const completion = useCompleteOnboarding();
  const [stepIndex, setStepIndex] = useState(0);
  const [baseCurrency, setBaseCurrency] = useState(
    () => device.getLocale().currencies.find(isCurrencyCode) ?? 'USD',
  );
  const [firstAccount, setFirstAccount] = useState<AccountFormOutput | null>(null);
  const [usageStats, setUsageStats] = useState(true);
  const accountForm = useForm({
    resolver: zodResolver(createAccountFormSchema(formatter.decimalSeparator)),
    defaultValues: { name: '', kind: 'bank' as const, currency: baseCurrency, balance: '' },
  });

  function goBack(): void {
    setStepIndex(stepIndex - 1);
  }

  function chooseAccount(account: AccountFormOutput | null): void {
    setFirstAccount(account);
    setStepIndex(ONBOARDING_STEPS.indexOf('privacy'));
  }

  useBackButton(stepIndex > 0, goBack);

  return {
    stepIndex,
    baseCurrency,
    usageStats,
    accountControl: accountForm.control,
    error: completion.error,
    isFinishing: completion.isPending || completion.isSuccess,
    goBack,
    setUsageStats,
    selectBaseCurrency(currency: string) {
      setBaseCurrency(currency);
      accountForm.setValue('currency', currency);
    },
    confirmCurrency: () => setStepIndex(ONBOARDING_STEPS.indexOf('account')),
    submitAccount: accountForm.handleSubmit(chooseAccount),
    skipAccount: () => chooseAccount(null),
    finishOnboarding: () =>
      completion.mutate({
        baseCurrency,
        firstAccount,
        usageStats,
        defaultNames: t('auth.defaults', { returnObjects: true }),
      }),
  };
}
