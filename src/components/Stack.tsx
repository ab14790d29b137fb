import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { useStyles } from './Stack.styles';

interface StackProps {
  gap?: keyof Theme['spacing'];
  /** Adds the screen's horizontal padding, inside a list or a sheet that has none. */
  isInset?: boolean;
}

/** A column with a token's gap between its children. */
export function Stack({ gap = 'lg', isInset, children }: PropsWithChildren<StackProps>) {
  const styles = useStyles();
  const { spacing } = useTheme();
  return <View style={[{ gap: spacing[gap] }, isInset && styles.inset]}>{children}</View>;
}
