import { useMemo, useState } from 'react';
import { useErrorToast } from '../../../components/ToastProvider';
import type { SyncStatus } from '../../../domain/changeLog';
import { useHistoryPages, useRetrySync } from '../../../hooks/sync';
import { useToday } from '../../../hooks/useToday';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { groupHistoryRows } from './historyItems';

export function useSyncHistoryViewModel() {
  const translator = useTranslator();
  const today = useToday();
  const showError = useErrorToast();
  const [status, setStatus] = useState<SyncStatus | null>(null);
  const [conflictId, setConflictId] = useState<string | null>(null);
  const query = useHistoryPages(status);
  const retry = useRetrySync();

  const items = useMemo(
    () => groupHistoryRows(translator, query.data?.pages.flatMap(page => page.rows) ?? [], today),
    [translator, query.data, today],
  );

  return {
    query,
    today,
    items: query.error ? [] : items,
    status,
    setStatus,
    conflictId,
    setConflictId,
    isRetrying: retry.isPending,
    retrySync: () => retry.mutate(undefined, { onError: showError }),
    loadNextPage: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
