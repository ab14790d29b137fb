import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from './Section.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** A subtotal or count at the right. */
  value?: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
}

export function SectionHeader({ title, value, action }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color="muted" style={styles.title}>
        {title}
      </Text>
      {value !== undefined && (
        <Text variant="label" color="muted">
          {value}
        </Text>
      )}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          style={styles.action}
          onPress={() => action.onPress()}
        >
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({ children, ...header }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}
