import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { AccentColor } from '../../domain/records/category';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { BARE_CHART_PROPS, ChartFrame, type ChartSelectionProps } from './ChartFrame';
import { useStyles } from './PairedBarChart.styles';

const PLOT_HEIGHT = 120;
const FRAME_HEIGHT = 142;
const LABEL_INTERVAL = 2;
/** The width of one bar as a fraction of the width of its pair's column. */
const BAR_WIDTH_FRACTION = 0.3;

interface PairedBarChartProps extends ChartSelectionProps {
  pairs: readonly { label: string; values: [number, number] }[];
  accents: [AccentColor, AccentColor];
}

/** Two bars per column. A negative value has no bar. */
export function PairedBarChart({ pairs, accents, ...selection }: PairedBarChartProps) {
  const styles = useStyles();
  const theme = useTheme();
  const maxValue = Math.max(1, ...pairs.flatMap(pair => pair.values));

  function renderChart(width: number) {
    const columnWidth = width / pairs.length;
    const barWidth = columnWidth * BAR_WIDTH_FRACTION;
    const barGap = theme.spacing.xxs;
    const pairGap = columnWidth - 2 * barWidth - barGap;
    const bars = pairs.flatMap(({ values: [left, right] }) => [
      { value: Math.max(0, left), frontColor: theme.accents[accents[0]], spacing: barGap },
      { value: Math.max(0, right), frontColor: theme.accents[accents[1]], spacing: pairGap },
    ]);
    return (
      <>
        <View
          style={[
            styles.selection,
            { left: selection.selectedIndex * columnWidth, width: columnWidth },
          ]}
        />
        <View style={{ marginLeft: pairGap / 2 }}>
          <BarChart
            {...BARE_CHART_PROPS}
            disablePress
            data={bars}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={maxValue}
            barWidth={barWidth}
            spacing={pairGap}
            barBorderTopLeftRadius={barGap}
            barBorderTopRightRadius={barGap}
          />
        </View>
        {pairs.map(
          ({ label }, index) =>
            (pairs.length - 1 - index) % LABEL_INTERVAL === 0 && (
              <Text
                key={index}
                variant="micro"
                color="muted"
                align="center"
                numberOfLines={1}
                allowFontScaling={false}
                style={[
                  styles.label,
                  { left: (index - 0.5) * columnWidth, width: 2 * columnWidth },
                ]}
              >
                {label}
              </Text>
            ),
        )}
      </>
    );
  }

  return (
    <ChartFrame
      {...selection}
      height={FRAME_HEIGHT}
      pointCount={pairs.length}
      getIndexAt={fraction => Math.floor(fraction * pairs.length)}
    >
      {renderChart}
    </ChartFrame>
  );
}
