import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import type { Session } from '../services/session';
import { useSession } from './appContext';
import type { QuerySources } from './queryClient';
import { useIsVisible } from './useIsVisible';

interface LocalQueryOptions<Data> extends QuerySources {
  queryKey: QueryKey;
  load(session: Session): Promise<Data>;
  isEnabled?: boolean;
  /** Shows the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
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
