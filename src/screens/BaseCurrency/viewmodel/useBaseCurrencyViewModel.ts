import { useState } from 'react';
import { useProfile } from '../../../hooks/appContext';
import { useUpdateProfile } from '../../../hooks/profile';
import { useRecomputationProgress } from '../../../hooks/rates';

export function useBaseCurrencyViewModel() {
  const { baseCurrency } = useProfile();
  const profileUpdate = useUpdateProfile();
  const progress = useRecomputationProgress();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const currency = selectedCurrency ?? baseCurrency;
  const hasChange = currency !== baseCurrency;
  return {
    baseCurrency,
    currency,
    hasChange,
    error: profileUpdate.error,
    isSaving: profileUpdate.isPending,
    isChangeComplete:
      profileUpdate.isSuccess && !hasChange && progress.data === null && !progress.isFetching,
    selectCurrency(newCurrency: string) {
      profileUpdate.reset();
      setSelectedCurrency(newCurrency);
    },
    changeBaseCurrency: () => profileUpdate.mutate({ baseCurrency: currency }),
  };
}
