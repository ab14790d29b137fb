import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/dates';
import { useEntitlement } from '../../../hooks/plus';
import { useFormatter } from '../../../i18n/TranslatorProvider';

/** Describes the subscription in one line; undefined while the cached entitlement loads. */
export function useSubscriptionStatus(): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const entitlement = useEntitlement();
  if (!entitlement) {
    return undefined;
  }
  if (entitlement.expiresAt === null) {
    return t('plus.status.free');
  }
  if (!entitlement.active) {
    return t('plus.status.ended');
  }
  const date = formatDate(toCalendarDate(entitlement.expiresAt), 'dayMonthYear');
  return t(entitlement.willRenew ? 'plus.status.renews' : 'plus.status.ends', { date });
}
