import { useApp, useIsOnline } from '../../../hooks/appContext';
import { useActivatePlus, usePlusPrice } from '../../../hooks/plus';

export type PurchaseViewModel = ReturnType<typeof usePurchaseViewModel>;

export function usePurchaseViewModel() {
  const { billing } = useApp().platform;
  const isOnline = useIsOnline();
  const priceQuery = usePlusPrice();
  const activation = useActivatePlus();
  const { variables: lastMethod, isPending } = activation;

  return {
    store: billing.store,
    isOnline,
    price: priceQuery.data,
    isPriceLoading: priceQuery.isLoading,
    pendingMethod: isPending ? lastMethod : undefined,
    outcome: activation.data,
    error: activation.error ?? priceQuery.error,
    canPurchase: isOnline && !isPending && priceQuery.data !== undefined,
    canRestore: isOnline && !isPending,
    purchasePlus: () => activation.mutate('purchase'),
    restorePlus: () => activation.mutate('restore'),
    retryRequests() {
      if (priceQuery.isError) {
        void priceQuery.refetch();
      }
      if (lastMethod) {
        activation.mutate(lastMethod);
      }
    },
    openTerms: () => billing.openTerms(),
  };
}
