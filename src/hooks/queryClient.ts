import { QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '../domain/emitter';
import type { Session } from '../services/session';

/** What a query reads. A write to any of these invalidates it. */
export type QuerySources = {
  tableNames?: readonly string[];
  /** Prefixes of `UserStorage` keys. */
  storageKeys?: readonly string[];
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QuerySources;
  }
}

/** Data is local, so it is stale only after a write and needs no connection. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function startQueryInvalidation(queryClient: QueryClient, session: Session): Unsubscribe {
  async function invalidateQueries(isAffected: (sources: QuerySources) => boolean | undefined) {
    const predicate = ({ meta }: { meta?: QuerySources }) => Boolean(meta && isAffected(meta));
    // A first fetch that is in flight may have read before the write, and is not restarted by
    // invalidation alone.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  }

  const subscriptions = [
    session.database.onCommit(writtenTableNames =>
      invalidateQueries(({ tableNames }) => tableNames?.some(name => writtenTableNames.has(name))),
    ),
    session.storage.onChange(writtenKeys =>
      invalidateQueries(({ storageKeys }) =>
        storageKeys?.some(prefix => writtenKeys.some(key => key.startsWith(prefix))),
      ),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
