import { isEntitled } from '../domain/plus';
import { ENTITLEMENT_ENTRY, getPlusPrice, purchasePlus, restorePlus } from '../services/plus';
import { useApp, useIsOnline, useObservable } from './appContext';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';
import { useStoredValue } from './useStoredValue';

/** The cached entitlement, with `active` evaluated at the current time; undefined while it loads. */
export function useEntitlement() {
  const { appStatus, clock } = useApp().platform;
  const { data: entitlement } = useStoredValue(ENTITLEMENT_ENTRY);
  // Renders again on return to the foreground, when the entitlement may have expired.
  useObservable(appStatus);
  return entitlement && { ...entitlement, active: isEntitled(entitlement, clock.getTime()) };
}

export function useHasPlus(): boolean {
  return useEntitlement()?.active ?? false;
}

export function usePlusPrice() {
  const isOnline = useIsOnline();
  return useLocalQuery({ queryKey: ['plusPrice'], load: getPlusPrice, isEnabled: isOnline });
}

export function useActivatePlus() {
  return useSessionMutation((session, method: 'purchase' | 'restore') =>
    method === 'purchase' ? purchasePlus(session) : restorePlus(session),
  );
}
