import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { deleteHolding, recordTrade, restoreHolding, saveHolding } from '../services/holdings';
import { getPortfolio, PORTFOLIO_TABLE_NAMES } from '../services/portfolio';
import { refreshQuotes, searchSymbols, startQuotePolling } from '../services/quotes';
import { useIsOnline, useSession } from './appContext';
import { useIsVisible } from './useIsVisible';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';

const SEARCH_DEBOUNCE_MS = 300;

export function usePortfolio() {
  return useLocalQuery({
    queryKey: ['portfolio'],
    tableNames: PORTFOLIO_TABLE_NAMES,
    load: getPortfolio,
  });
}

/** The data is null when the holding does not exist. */
export function usePosition(holdingId: string) {
  const { data, error, refetch } = usePortfolio();
  const position = data && (data.positions.find(({ holding }) => holding.id === holdingId) ?? null);
  return { data: position, error, refetch };
}

/** Refreshes the quotes now and at an interval, while the calling screen is visible. */
export function useQuotePolling(): void {
  const session = useSession();
  const isVisible = useIsVisible();
  useEffect(() => (isVisible ? startQuotePolling(session) : undefined), [isVisible, session]);
}

export function useRefreshQuotes() {
  return useSessionMutation(refreshQuotes);
}

/** Searches once `text` has stopped changing, since each search costs a provider credit. */
export function useSymbolSearch(text: string) {
  const session = useSession();
  const isOnline = useIsOnline();
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timerId = setTimeout(() => setSettledText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, [text]);
  return useQuery({
    queryKey: ['symbolSearch', text],
    queryFn: () => searchSymbols(session, text),
    enabled: isOnline && text !== '' && text === settledText,
  });
}

export function useSaveHolding() {
  return useSessionMutation(saveHolding);
}

export function useDeleteHolding() {
  return useSessionMutation(deleteHolding);
}

export function useRestoreHolding() {
  return useSessionMutation(restoreHolding);
}

export function useRecordTrade() {
  return useSessionMutation(recordTrade);
}
