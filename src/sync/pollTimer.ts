import type { CancelTimer, Clock } from '../platform/Clock';

const FAST_POLL_INTERVAL_MS = 15_000;
const FAST_POLL_DURATION_MS = 120_000;
/** Also applies to a connected listener, because a silent connection is never reported. */
const SLOW_POLL_INTERVAL_MS = 60_000;

/** Calls `poll` every 15 s for the first 2 min of a dropped connection, otherwise every 60 s. */
export function createPollTimer(clock: Clock, poll: () => void) {
  let cancelTimer: CancelTimer | undefined;
  let isConnected = true;
  let remainingFastMs = 0;

  function scheduleNextPoll(): void {
    cancelTimer?.();
    const delayMs = remainingFastMs > 0 ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
    cancelTimer = clock.startTimer(() => {
      remainingFastMs -= delayMs;
      scheduleNextPoll();
      poll();
    }, delayMs);
  }

  return {
    /** Starts the timer if it is stopped, and restarts it when `isNowConnected` is a change. */
    setConnected(isNowConnected: boolean): void {
      if (!cancelTimer || isNowConnected !== isConnected) {
        isConnected = isNowConnected;
        remainingFastMs = isConnected ? 0 : FAST_POLL_DURATION_MS;
        scheduleNextPoll();
      }
    },
    stop(): void {
      cancelTimer?.();
      cancelTimer = undefined;
    },
  };
}
