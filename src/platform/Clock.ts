export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
  /** Resolves after pending input and rendering have run. Long tasks call it between chunks. */
  yieldToUi(): Promise<void>;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  yieldToUi: () => new Promise(resolve => setTimeout(() => resolve(), 0)),
};
