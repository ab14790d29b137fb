import type { Unsubscribe } from '../domain/emitter';
import type { Translator } from '../i18n/translator';
import { startBillReminders } from './billReminders';
import { startBudgetAlerts } from './budgetAlerts';
import { startJobQueue, startMediaCleanup } from './jobQueue';
import { startEntryFinalization, startLedgerRateRefresh } from './ledgerRates';
import { startEntryProjection } from './ledgers';
import { startEntitlementRefresh } from './plus';
import { startQuoteRefresh } from './quotes';
import { startRateTasks } from './rates';
import type { Session } from './session';

/** Starts work that runs while the app shows a user's data, and returns the function to stop it. */
export type BackgroundTask = (session: Session, translator: Translator) => Unsubscribe;

const BACKGROUND_TASKS: readonly BackgroundTask[] = [
  startQuoteRefresh,
  startRateTasks,
  startJobQueue,
  startMediaCleanup,
  startEntitlementRefresh,
  startEntryProjection,
  startLedgerRateRefresh,
  startEntryFinalization,
  startBudgetAlerts,
  startBillReminders,
];

export function startBackgroundTasks(session: Session, translator: Translator): Unsubscribe {
  const stopFunctions = BACKGROUND_TASKS.map(startTask => startTask(session, translator));
  return () => stopFunctions.forEach(stopTask => stopTask());
}
