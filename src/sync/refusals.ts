import type { Clock } from '../platform/Clock';
import type { RecordVersion } from './syncSource';

const FIRST_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_DELAY_MS = 3_600_000;

interface Refusal {
  record: RecordVersion;
  attemptCount: number;
  retryAt: number;
}

export type Refusals = ReturnType<typeof createRefusals>;

/** The records that the cloud has refused, with their backoff. A restart retries them at once. */
export function createRefusals(clock: Clock) {
  const refusalByKey = new Map<string, Refusal>();
  const getKey = (streamPath: string, record: RecordVersion) => `${streamPath}/${record.id}`;

  /** A refusal applies to one version, so a new edit is sent without delay. */
  function findRefusal(streamPath: string, record: RecordVersion): Refusal | undefined {
    const refusal = refusalByKey.get(getKey(streamPath, record));
    return refusal?.record.updatedAt === record.updatedAt ? refusal : undefined;
  }

  return {
    listRecords: () => [...refusalByKey.values()].map(refusal => refusal.record),

    isDue: (streamPath: string, record: RecordVersion) =>
      (findRefusal(streamPath, record)?.retryAt ?? 0) <= clock.getTime(),

    addRecord(streamPath: string, record: RecordVersion): void {
      const attemptCount = (findRefusal(streamPath, record)?.attemptCount ?? 0) + 1;
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
      const retryAt = clock.getTime() + delayMs;
      refusalByKey.set(getKey(streamPath, record), { record, attemptCount, retryAt });
    },

    removeRecords(streamPath: string, records: readonly RecordVersion[]): void {
      records.forEach(record => refusalByKey.delete(getKey(streamPath, record)));
    },

    endBackoff(): void {
      refusalByKey.forEach(refusal => (refusal.retryAt = 0));
    },
  };
}
