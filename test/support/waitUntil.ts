const POLL_INTERVAL_MS = 10;

/** Repeats `assertion` until it passes, and rejects with its last failure after `timeoutMs`. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadlineMs) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
