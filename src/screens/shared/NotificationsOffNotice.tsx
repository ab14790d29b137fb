import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useApp } from '../../hooks/appContext';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../hooks/notifications';

/** Renders nothing while notifications are allowed. */
export function NotificationsOffNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const { device } = useApp().platform;
  const hasPermission = useNotificationPermission();
  const request = useRequestNotificationPermission();
  if (hasPermission !== false) {
    return null;
  }
  return (
    <Notice
      icon="bell-off-outline"
      title={t('budgets.notifications.offTitle')}
      message={message}
      action={
        request.data === false
          ? { label: t('common.openSettings'), onPress: () => device.openSettings() }
          : { label: t('budgets.notifications.turnOn'), onPress: () => request.mutate() }
      }
    />
  );
}
