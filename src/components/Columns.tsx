import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from './Columns.styles';

/** Lays out its children side by side at equal widths. */
export function Columns({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}
