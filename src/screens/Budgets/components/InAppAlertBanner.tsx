import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useApp } from '../../../hooks/appContext';
import { useDismissInAppAlert, useInAppAlerts } from '../../../hooks/budgets';
import { useStyles } from './InAppAlertBanner.styles';

/** Shows budget alerts above every screen, one at a time, while notifications are denied. */
export function InAppAlertBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { notifier } = useApp().platform;
  const { mutate: dismissAlert } = useDismissInAppAlert();
  const alert = useInAppAlerts().data?.[0];

  useEffect(() => {
    if (alert) {
      AccessibilityInfo.announceForAccessibility(alert.title);
    }
  }, [alert]);

  if (!alert) {
    return null;
  }
  return (
    <View role="status" style={[styles.banner, { marginTop: insets.top }]}>
      <Card>
        <ListRow
          title={alert.title}
          subtitle={alert.body}
          appearance={{ icon: 'bell-alert-outline', accent: 'amber' }}
          isMultiline
          trailing={
            <IconButton
              icon="close"
              label={t('budgets.alert.dismiss')}
              onPress={() => dismissAlert(alert.id)}
            />
          }
          onPress={() => {
            dismissAlert(alert.id);
            notifier.pressedTarget.setValue(alert.target);
          }}
        />
      </Card>
    </View>
  );
}
