import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../i18n/messages';
import { Button, type ButtonProps } from './Button';
import { useStyles } from './EmptyState.styles';
import { Icon, type IconName } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  /** Draws a progress bar, labelled with `title`, at this fraction. */
  progress?: number;
  action?: ButtonProps;
}

/** A centered icon, one sentence and the next action. `children` are further actions. */
export function EmptyState({
  icon,
  title,
  message,
  progress,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size="xl" color="primary" />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
      )}
      <Text color="muted" align="center">
        {message}
      </Text>
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={title ?? message} fraction={progress} />
        </View>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={getErrorMessage(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
