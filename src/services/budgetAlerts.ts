import { advanceAlertState, alertStateSchema } from '../domain/budgetAlerts';
import { getPeriodMonth } from '../domain/budgetPeriod';
import { type BudgetProgress, type BudgetUsage, isOverspent } from '../domain/budgetProgress';
import { getAbsoluteAmount } from '../domain/money';
import { type LocalNotification, localNotificationSchema } from '../domain/notifications';
import type { Translator } from '../i18n/translator';
import { findRecomputationProgress } from '../repositories/conversionRepository';
import type { BackgroundTask } from './backgroundTasks';
import { BUDGET_TABLE_NAMES, getBudgetOverview } from './budgets';
import { LOCK_ENABLED_SETTING } from './deviceSettings';
import { getProfile, getToday, type Session } from './session';
import { startTriggeredTask } from './triggeredTask';

const ALERT_STATE_PREFIX = 'budget-alerts/state/';
export const IN_APP_ALERT_PREFIX = 'budget-alerts/unread/';

function getAlertId({ categoryId }: BudgetProgress): string {
  return `budget-${categoryId ?? 'total'}`;
}

/** `currency` is null when the text must contain no amounts. */
function createAlert(
  { t, formatter }: Translator,
  budget: BudgetProgress,
  usage: BudgetUsage,
  currency: string | null,
): LocalNotification {
  const { categoryId, month } = budget;
  const name = budget.category?.name ?? t('budgets.monthlyBudget');
  const level = isOverspent(usage) ? 'over' : usage.percentage >= 100 ? 'reached' : 'warning';
  return {
    id: getAlertId(budget),
    title: t(`budgets.alert.${level}Title`, { name }),
    body:
      currency === null
        ? t('budgets.alert.privateBody')
        : t(`budgets.alert.${level}Body`, {
            spent: formatter.formatMoney(budget.spent, currency),
            difference: formatter.formatMoney(getAbsoluteAmount(usage.remaining), currency),
          }),
    channelName: t('budgets.alert.channel'),
    target: { kind: 'budget', categoryId, month },
  };
}

async function deliverAlert(
  { platform: { notifier }, storage }: Session,
  alert: LocalNotification,
): Promise<void> {
  if (await notifier.hasPermission()) {
    await notifier.showNotification(alert);
  } else {
    await storage.write({ key: IN_APP_ALERT_PREFIX + alert.id }, alert);
  }
}

async function getCurrentMonth(session: Session): Promise<string> {
  return getPeriodMonth(getToday(session), (await getProfile(session)).monthStartDay);
}

/** Alerts for each budget of the current period that has reached a new threshold. */
export async function sendBudgetAlerts(session: Session, translator: Translator): Promise<void> {
  const { database, storage } = session;
  // During a change of base currency an expense can be converted before its refund.
  if (await findRecomputationProgress(database)) {
    return;
  }
  const overview = await getBudgetOverview(session, await getCurrentMonth(session));
  const currency = (await storage.read(LOCK_ENABLED_SETTING)) ? null : overview.baseCurrency;
  for (const budget of [overview.total, ...overview.categoryBudgets]) {
    if (!budget.plan || !budget.usage) {
      continue;
    }
    const stateEntry = {
      key: ALERT_STATE_PREFIX + getAlertId(budget),
      schema: alertStateSchema.nullable(),
      defaultValue: null,
    };
    const previous = await storage.read(stateEntry);
    const { state, shouldAlert } = advanceAlertState(
      previous,
      budget.plan,
      budget.usage.percentage,
    );
    if (shouldAlert) {
      await deliverAlert(session, createAlert(translator, budget, budget.usage, currency));
    }
    // The state is stored after the delivery, so a failed delivery is repeated.
    if (shouldAlert || state.scope !== previous?.scope) {
      await storage.write(stateEntry, state);
    }
  }
}

/** Runs on every commit, so spending from the editor, a bill, a sync or an import all count. */
export const startBudgetAlerts: BackgroundTask = (session, translator) =>
  startTriggeredTask(session, { tableNames: BUDGET_TABLE_NAMES, onForeground: true }, () =>
    sendBudgetAlerts(session, translator),
  );

/** Returns the current period's alerts that could not be shown as notifications. */
export async function listInAppAlerts(session: Session): Promise<LocalNotification[]> {
  const month = await getCurrentMonth(session);
  const alerts = await session.storage.readAll(IN_APP_ALERT_PREFIX, localNotificationSchema);
  return alerts.filter(({ target }) => target.kind === 'budget' && target.month === month);
}

export function dismissInAppAlert({ storage }: Session, alertId: string): Promise<void> {
  return storage.remove([IN_APP_ALERT_PREFIX + alertId]);
}
