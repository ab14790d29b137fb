import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../i18n/messages';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { useStyles } from './Notice.styles';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon?: IconName;
  tone?: 'muted' | 'positive' | 'warning' | 'negative';
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'isLoading' | 'onPress'>;
}

/** An inline message: offline, permission denied, a failed save. */
export function Notice({
  icon = 'information-outline',
  tone = 'muted',
  title,
  message,
  action,
}: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(tone === 'negative' ? message : undefined);
  return (
    <View role={tone === 'negative' ? 'alert' : undefined} aria-live="polite" style={styles.notice}>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="detail">{message}</Text>
        {action && (
          <View style={styles.action}>
            <Button variant="text" isCompact {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

/** Renders nothing while `error` is null or undefined. */
export function ErrorNotice({ error, action }: { error: unknown } & Pick<NoticeProps, 'action'>) {
  const { t } = useTranslation();
  return error ? (
    <Notice
      icon="alert-circle-outline"
      tone="negative"
      message={getErrorMessage(t, error)}
      action={action}
    />
  ) : null;
}

/** An `ErrorNotice` with a Retry action. */
export function RetryNotice({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return <ErrorNotice error={error} action={{ label: t('common.retry'), onPress: onRetry }} />;
}
