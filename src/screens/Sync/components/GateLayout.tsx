import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { useStyles } from './GateLayout.styles';

/** A full screen with centered content, shown instead of the app. */
export function GateLayout({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const styles = useStyles();
  return (
    <Screen footer={footer}>
      <View aria-live="polite" style={styles.content}>
        {children}
      </View>
    </Screen>
  );
}
