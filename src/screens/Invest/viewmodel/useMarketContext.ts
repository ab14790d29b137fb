import { useEffect, useState } from 'react';
import { QUOTE_REFRESH_INTERVAL_MS } from '../../../domain/quotes';
import { useApp, useIsOnline, useObservable } from '../../../hooks/appContext';
import type { MarketContext } from './holdingLabels';

/** Renders again at an interval and on return to the foreground, so that ages stay current. */
export function useMarketContext(): MarketContext {
  const { clock, appStatus } = useApp().platform;
  const [tickCount, setTickCount] = useState(0);
  useObservable(appStatus);
  useEffect(
    () => clock.startTimer(() => setTickCount(tickCount + 1), QUOTE_REFRESH_INTERVAL_MS),
    [clock, tickCount],
  );
  return { nowMs: clock.getTime(), isOnline: useIsOnline() };
}
