import { sendUsageReport } from '../cloud/usageReports';
import { MAX_USAGE_EVENT_COUNT, USAGE_EVENT_NAMES } from '../domain/usageEvents';
import type { Session } from './session';

export interface UsageRecorder {
  recordScreen(screenName: string): void;
  /** Discards the unsent events. */
  stop(): void;
}

/** Counts events in memory and sends the counts when the app goes to the background. */
export function startUsageStatistics({ cloud, platform, records }: Session): UsageRecorder {
  let counts: Record<string, number> = {};

  function recordEvent(eventName: string): void {
    if (USAGE_EVENT_NAMES.includes(eventName)) {
      counts[eventName] = Math.min((counts[eventName] ?? 0) + 1, MAX_USAGE_EVENT_COUNT);
    }
  }

  function sendCounts(): void {
    if (platform.isOnline.getValue() && Object.keys(counts).length > 0) {
      // The counts are approximate, so a failed report is dropped.
      sendUsageReport(cloud, { counts }).catch(() => undefined);
      counts = {};
    }
  }

  const subscriptions = [
    records.onEdit(entries =>
      entries.forEach(({ entity, action }) => recordEvent(`${entity}_${action}`)),
    ),
    platform.appStatus.subscribe(status => status === 'background' && sendCounts()),
  ];

  return {
    recordScreen: screenName => recordEvent(`screen_${screenName}`),
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
