/** Counts AI calls in `ai_usage/{userId}`, which only the server can access. Periods are in UTC. */
import { getFirestore } from 'firebase-admin/firestore';
import { FREE_MONTHLY_ENTRY_COUNT, MAX_DAILY_CALL_COUNT } from '../../../src/domain/ai/limits';
import { getMonth, toUtcDate } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';

interface Usage {
  /** The date of the latest call. */
  date: string;
  daily_call_count: number;
  monthly_entry_count: number;
}

/** Passes the counts of the current day and month to `update`, which may change them. */
function updateUsage<Result>(userId: string, update: (usage: Usage) => Result): Promise<Result> {
  const firestore = getFirestore();
  const reference = firestore.doc(`ai_usage/${userId}`);
  return firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data() as Usage | undefined;
    const date = toUtcDate(Date.now());
    const usage = {
      date,
      daily_call_count: stored?.date === date ? stored.daily_call_count : 0,
      monthly_entry_count:
        stored && getMonth(stored.date) === getMonth(date) ? stored.monthly_entry_count : 0,
    };
    const result = update(usage);
    transaction.set(reference, usage);
    return result;
  });
}

function countCall(usage: Usage): void {
  if (usage.daily_call_count >= MAX_DAILY_CALL_COUNT) {
    throw new AppError('aiDailyLimit', `daily_call_count has reached ${MAX_DAILY_CALL_COUNT}`);
  }
  usage.daily_call_count += 1;
}

/** Counts a call toward the daily limit, whether or not it then succeeds. */
export function recordCall(userId: string): Promise<void> {
  return updateUsage(userId, countCall);
}

/**
 * Records a call and takes one free entry, before the provider is called, so that concurrent calls
 * cannot exceed the allowance. Returns the entry's month, or null when none is left.
 */
export function reserveFreeEntry(userId: string): Promise<string | null> {
  return updateUsage(userId, usage => {
    countCall(usage);
    if (usage.monthly_entry_count >= FREE_MONTHLY_ENTRY_COUNT) {
      return null;
    }
    usage.monthly_entry_count += 1;
    return getMonth(usage.date);
  });
}

export function releaseFreeEntry(userId: string, reservedMonth: string): Promise<void> {
  return updateUsage(userId, usage => {
    if (getMonth(usage.date) === reservedMonth) {
      usage.monthly_entry_count -= 1;
    }
  });
}
