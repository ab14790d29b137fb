import { type Query, QueryClient } from '@tanstack/react-query';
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
  const queryCache = queryClient.getQueryCache();
  // A read that is in flight may predate the write, so it is repeated when it ends. Cancelling it
  // instead would leave a screen empty for as long as a sync or an import keeps committing.
  const outdatedQueries = new WeakSet<Query>();

  function invalidateIfIdle(query: Query): void {
    if (query.state.fetchStatus === 'idle' && outdatedQueries.delete(query)) {
      void queryClient.invalidateQueries({ predicate: candidate => candidate === query });
    }
  }

  function invalidateQueries(isAffected: (sources: QuerySources) => boolean | undefined): void {
    for (const query of queryCache.getAll().filter(({ meta }) => meta && isAffected(meta))) {
      outdatedQueries.add(query);
      invalidateIfIdle(query);
    }
  }

  const subscriptions = [
    queryCache.subscribe(({ query }) => invalidateIfIdle(query)),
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
