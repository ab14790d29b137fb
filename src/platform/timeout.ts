import { AppError } from '../domain/errors';
import type { Clock } from './Clock';

/** Rejects with `timeout` unless `operation` settles within `timeoutMs`. Does not cancel it. */
export function waitWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  operation: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new AppError('timeout', `No result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.finally(cancelTimer).then(resolve, reject);
  });
}
