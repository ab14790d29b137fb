import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import type { AccentColor } from '../../domain/records/category';
import { toTint } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { useStyles } from './DonutChart.styles';

const OUTER_RADIUS = 92;
const INNER_RADIUS = 70;
/** Longer values take a smaller variant to fit the hole. */
const MAX_LARGE_VALUE_LENGTH = 10;

interface DonutChartProps {
  /** Each `value` is at least 0, and at least one is positive. */
  slices: readonly { value: number; accent: AccentColor }[];
  /** The other slices are dimmed. Null dims none. */
  selectedIndex: number | null;
  centerLabel: string;
  centerValue: string;
  onPressSlice(index: number): void;
}

/** For a card. Screen readers skip the slices, so the card also lists them as rows. */
export function DonutChart(props: DonutChartProps) {
  const { slices, selectedIndex, centerLabel, centerValue } = props;
  const styles = useStyles();
  const { accents, colors, spacing } = useTheme();
  const data = slices.map(({ value, accent }, index) => ({
    value,
    color: (selectedIndex ?? index) === index ? accents[accent] : toTint(accents[accent]),
    onPress: () => props.onPressSlice(index),
  }));
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={`${centerLabel}, ${centerValue}`}>
        <PieChart
          donut
          data={data}
          radius={OUTER_RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={spacing.xxs}
          innerCircleBorderWidth={0}
          centerLabelComponent={() => (
            <View style={{ width: 2 * INNER_RADIUS - spacing.lg }}>
              <Text variant="caption" color="muted" align="center" numberOfLines={1}>
                {centerLabel}
              </Text>
              <Text
                variant={centerValue.length > MAX_LARGE_VALUE_LENGTH ? 'label' : 'figure'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {centerValue}
              </Text>
            </View>
          )}
        />
      </View>
    </View>
  );
}
