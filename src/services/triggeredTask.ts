import type { Unsubscribe } from '../domain/emitter';
import type { Session } from './session';

interface TaskTriggers {
  /** Run after a commit to one of these tables. */
  tableNames?: readonly string[];
  onForeground?: boolean;
  onOnline?: boolean;
  /** Run at this interval while the app is in the foreground. */
  intervalMs?: number;
  /** Connects a further trigger. */
  subscribe?(requestRun: () => void): Unsubscribe;
}

/**
 * Runs `task` now and on each trigger, never concurrently: triggers during a run cause one more
 * run. `signal` aborts when the task is stopped. Failures go to the crash reporter.
 */
export function startTriggeredTask(
  { database, platform }: Session,
  { tableNames = [], onForeground, onOnline, intervalMs, subscribe }: TaskTriggers,
  task: (signal: AbortSignal) => Promise<void>,
): Unsubscribe {
  const abortController = new AbortController();
  const { signal } = abortController;
  let isRunning = false;
  let isRunRequested = false;
  let cancelTimer: Unsubscribe | undefined;

  function restartTimer(): void {
    cancelTimer?.();
    if (intervalMs !== undefined && !signal.aborted) {
      cancelTimer = platform.clock.startTimer(
        () => (platform.appStatus.getValue() === 'active' ? requestRun() : restartTimer()),
        intervalMs,
      );
    }
  }

  async function requestRun(): Promise<void> {
    isRunRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRunRequested && !signal.aborted) {
      // The screens' queries for the same commit run first.
      await platform.clock.yieldToUi();
      isRunRequested = false;
      try {
        if (!signal.aborted) {
          await task(signal);
        }
      } catch (error) {
        if (!signal.aborted) {
          platform.crashReporter.reportError(error);
        }
      }
    }
    isRunning = false;
    restartTimer();
  }

  const subscriptions = [
    database.onCommit(written => tableNames.some(name => written.has(name)) && requestRun()),
    platform.appStatus.subscribe(status => onForeground && status === 'active' && requestRun()),
    platform.isOnline.subscribe(isOnline => onOnline && isOnline && requestRun()),
    subscribe?.(requestRun),
  ];
  void requestRun();

  return () => {
    abortController.abort();
    cancelTimer?.();
    subscriptions.forEach(unsubscribe => unsubscribe?.());
  };
}
