import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Session } from '../services/session';
import { useSession } from './appContext';
import type { QuerySources } from './queryClient';

interface LocalQueryOptions<Data> extends QuerySources {
  queryKey: QueryKey;
  load(session: Session): Promise<Data>;
  isEnabled?: boolean;
  /** Shows the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
}

/** Is true outside a navigator too, where `useIsFocused` throws. */
export function useIsVisible(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Reads local data and reads it again after a write; a hidden screen waits until it is shown. */
export function useLocalQuery<Data>(options: LocalQueryOptions<Data>) {
  const { queryKey, load, tableNames, storageKeys, isEnabled, keepsPreviousData } = options;
  const session = useSession();
  return useQuery({
    queryKey,
    queryFn: () => load(session),
    meta: { tableNames, storageKeys },
    enabled: isEnabled ?? true,
    subscribed: useIsVisible(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Wraps a service function. Its writes invalidate the affected queries on their own. */
export function useSessionMutation<Result, Input = void>(
  service: (session: Session, input: Input) => Promise<Result>,
) {
  const session = useSession();
  return useMutation({ mutationFn: (input: Input) => service(session, input) });
}
