import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from './Field.styles';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message, align }: { message: string | undefined; align?: 'center' }) {
  useAnnouncement(message);
  return message === undefined ? null : (
    <Text role="alert" variant="caption" color="negative" align={align}>
      {message}
    </Text>
  );
}

/** The label above a form control and the error or hint below it. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldFrameProps>) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Text aria-hidden variant="label" color="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
