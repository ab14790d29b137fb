/** Per-user limits, counted in `quotas/{userId}/counters/{name}`, which only the server can use. */
import { getFirestore } from 'firebase-admin/firestore';
import { FREE_MONTHLY_ENTRY_COUNT, MAX_DAILY_CALL_COUNT } from '../../../src/domain/ai/limits';
import { AppError, type ErrorCode } from '../../../src/domain/errors';

/** An hour starts with its first use. A day and a month are those of the UTC calendar. */
const GET_RESET_TIME = {
  hour: (now: Date) => now.getTime() + 3_600_000,
  day: (now: Date) => Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate() + 1),
  month: (now: Date) => Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1),
};

const QUOTAS = {
  aiCalls: { limit: MAX_DAILY_CALL_COUNT, period: 'day' },
  freeAiEntries: { limit: FREE_MONTHLY_ENTRY_COUNT, period: 'month' },
  inviteAttempts: { limit: 10, period: 'hour' },
  purchaseVerifications: { limit: 100, period: 'hour' },
  quotedSymbols: { limit: 5000, period: 'day' },
  rateRequests: { limit: 200, period: 'hour' },
  settleUpCalls: { limit: 60, period: 'hour' },
  symbolSearches: { limit: 200, period: 'hour' },
} as const;

type QuotaName = keyof typeof QUOTAS;

interface Counter {
  count: number;
  resets_at: number;
}

interface Reservation {
  /** Takes the reserved units off the count, unless their period has ended. */
  release(): Promise<void>;
}

/**
 * Returns null, and counts nothing, when `unitCount` would exceed the limit. Call it before the
 * work that it limits, so that concurrent calls cannot exceed the limit.
 */
export async function reserveQuota(
  userId: string,
  name: QuotaName,
  unitCount = 1,
): Promise<Reservation | null> {
  const { limit, period } = QUOTAS[name];
  const firestore = getFirestore();
  const reference = firestore.doc(`quotas/${userId}/counters/${name}`);
  const resetTime = await firestore.runTransaction(async transaction => {
    const now = new Date();
    const stored = (await transaction.get(reference)).data() as Counter | undefined;
    const counter =
      stored && now.getTime() < stored.resets_at
        ? stored
        : { count: 0, resets_at: GET_RESET_TIME[period](now) };
    if (counter.count + unitCount > limit) {
      return null;
    }
    transaction.set(reference, { ...counter, count: counter.count + unitCount });
    return counter.resets_at;
  });

  function release(): Promise<void> {
    return firestore.runTransaction(async transaction => {
      const stored = (await transaction.get(reference)).data() as Counter | undefined;
      if (stored?.resets_at === resetTime) {
        transaction.update(reference, { count: stored.count - unitCount });
      }
    });
  }

  return resetTime === null ? null : { release };
}

/** Like `reserveQuota`, but rejects with `errorCode` at the limit. */
export async function requireQuota(
  userId: string,
  name: QuotaName,
  {
    unitCount = 1,
    errorCode = 'tooManyAttempts',
  }: { unitCount?: number; errorCode?: ErrorCode } = {},
): Promise<Reservation> {
  const reservation = await reserveQuota(userId, name, unitCount);
  if (!reservation) {
    throw new AppError(errorCode, `Quota ${name} has reached its limit of ${QUOTAS[name].limit}`);
  }
  return reservation;
}
