import type { Clock } from '../../src/platform/Clock';

interface FakeClock extends Clock {
  /** Moves the time forward and runs the timers that become due. */
  advanceTime(durationMs: number): void;
  /** Sets the time without running timers. */
  setTime(instant: Date | number): void;
}

export function createFakeClock(startTime: Date | number): FakeClock {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let nowMs = Number(startTime);
  return {
    getTime: () => nowMs,
    startTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    yieldToUi: () => new Promise(resolve => setImmediate(resolve)),
    advanceTime(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers].sort((left, right) => left.dueMs - right.dueMs)) {
        if (timer.dueMs <= nowMs && timers.delete(timer)) {
          timer.callback();
        }
      }
    },
    setTime(instant) {
      nowMs = Number(instant);
    },
  };
}
