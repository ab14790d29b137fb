import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../components/ToastProvider';
import { usePortfolio, useQuotePolling, useRefreshQuotes } from '../../../hooks/portfolio';
import { useMarketContext } from './useMarketContext';

export function useInvestViewModel() {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const refresh = useRefreshQuotes();
  useQuotePolling();
  return {
    portfolioQuery: usePortfolio(),
    market: useMarketContext(),
    isRefreshing: refresh.isPending,
    refreshQuotes: () => refresh.mutate(undefined, { onError: showError }),
    addHolding: () => navigation.navigate('HoldingEditor'),
    openHolding: (holdingId: string) => navigation.navigate('HoldingDetail', { holdingId }),
  };
}
