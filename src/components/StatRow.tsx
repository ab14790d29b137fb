import { View } from 'react-native';
import type { ColorName } from '../theme/theme';
import { useStyles } from './StatRow.styles';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

/** The secondary figures below a headline amount. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible role="group" aria-label={`${label}, ${value}`}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="subheading" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
