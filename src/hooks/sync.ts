import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { SyncStatus } from '../domain/changeLog';
import type { SyncState } from '../domain/syncState';
import { CHANGE_QUEUE_PREFIX } from '../repositories/changeQueue';
import type { HistoryPosition } from '../repositories/historyRepository';
import { PERSONAL_TABLES } from '../repositories/recordTables';
import { getConflictDetail, restoreContent } from '../services/conflicts';
import { getRestoreStatus, listRestoreStatusKeys } from '../services/restore';
import { countUnsentChanges, loadHistoryPage } from '../services/syncHistory';
import { useApp, useObservable, useSession } from './appContext';
import { useIsVisible } from './useIsVisible';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';

/** Runs the sync engine while the calling component is mounted and `isEnabled` is true. */
export function useSyncEngine({ isEnabled }: { isEnabled: boolean }): void {
  const { sync } = useSession();
  useEffect(() => {
    if (isEnabled) {
      sync.start();
      return sync.stop;
    }
  }, [sync, isEnabled]);
}

export function useSyncState(): SyncState {
  return useObservable(useSession().sync.state);
}

export function useRetrySync() {
  return useSessionMutation(({ sync }) => sync.retryNow());
}

export function useRestoreStatus() {
  return useLocalQuery({
    queryKey: ['sync', 'restoreStatus'],
    storageKeys: listRestoreStatusKeys(useSession()),
    load: getRestoreStatus,
  });
}

export function useUnsentChangeCounts() {
  return useLocalQuery({
    queryKey: ['sync', 'unsentCounts'],
    storageKeys: [CHANGE_QUEUE_PREFIX],
    load: countUnsentChanges,
  });
}

export function useHistoryPages(status: SyncStatus | null) {
  const session = useSession();
  return useInfiniteQuery({
    queryKey: ['sync', 'history', status],
    queryFn: ({ pageParam }) => loadHistoryPage(session, status, pageParam),
    initialPageParam: null as HistoryPosition | null,
    getNextPageParam: page => page.nextPosition,
    meta: { tableNames: ['change_history', 'conflicts'], storageKeys: [CHANGE_QUEUE_PREFIX] },
    subscribed: useIsVisible(),
  });
}

export function useConflictDetail(conflictId: string) {
  return useLocalQuery({
    queryKey: ['sync', 'conflict', conflictId],
    tableNames: PERSONAL_TABLES.map(table => table.tableName),
    load: session => getConflictDetail(session, conflictId),
  });
}

export function useRestoreContent() {
  return useSessionMutation(restoreContent);
}

export function useSignOut() {
  return useSessionMutation(useApp().sessionManager.signOut);
}

export function useDeleteUserAccount() {
  return useSessionMutation(useApp().sessionManager.deleteAccount);
}
