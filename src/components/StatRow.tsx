import { View } from 'react-native';
import type { Formatter } from '../i18n/formatter';
import type { ColorName } from '../theme/theme';
import { useStyles } from './StatRow.styles';
import { getGainColor, Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

/** Returns a signed figure in the color of a gain or a loss. */
export function createGainStat({ formatAmount }: Formatter, label: string, amount: string): Stat {
  return { label, value: formatAmount(amount, { isSigned: true }), color: getGainColor(amount) };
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
