import { memo } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useTheme } from '../../theme/useTheme';
import { useStyles } from './AreaChart.styles';
import { BARE_CHART_PROPS, ChartFrame, type ChartSelectionProps } from './ChartFrame';

const PLOT_HEIGHT = 88;
/** The distances of the lowest and the highest value from the bottom edge. */
const MIN_POINT_HEIGHT = 10;
const MAX_POINT_HEIGHT = 84;

/** Returns each value's distance from the bottom edge. Equal values form a centered line. */
function scaleToPlot(values: readonly number[]): number[] {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return values.map(value =>
    span === 0
      ? PLOT_HEIGHT / 2
      : MIN_POINT_HEIGHT + ((value - minimum) / span) * (MAX_POINT_HEIGHT - MIN_POINT_HEIGHT),
  );
}

function Area({ values, width }: { values: readonly number[]; width: number }) {
  const { colors } = useTheme();
  return (
    <LineChart
      {...BARE_CHART_PROPS}
      areaChart
      hideDataPoints
      data={scaleToPlot(values).map(value => ({ value }))}
      width={width}
      height={PLOT_HEIGHT}
      maxValue={PLOT_HEIGHT}
      spacing={width / (values.length - 1)}
      thickness={2}
      color={colors.primary}
      startFillColor={colors.primary}
      endFillColor={colors.primary}
      startOpacity={0.2}
      endOpacity={0.03}
    />
  );
}

/** Moving the marker does not redraw the line. */
const MemoizedArea = memo(Area);

interface AreaChartProps extends ChartSelectionProps {
  /** At least two values, evenly spaced. */
  values: readonly number[];
  hasMarker: boolean;
}

/** A line without axes that spans its lowest to its highest value. */
export function AreaChart({ values, hasMarker, ...selection }: AreaChartProps) {
  const styles = useStyles();
  const lastIndex = values.length - 1;
  const { selectedIndex } = selection;
  return (
    <ChartFrame
      {...selection}
      height={PLOT_HEIGHT}
      pointCount={values.length}
      getIndexAt={fraction => Math.round(fraction * lastIndex)}
    >
      {width => (
        <>
          <MemoizedArea values={values} width={width} />
          {hasMarker && (
            <View style={[styles.marker, { left: (selectedIndex / lastIndex) * width }]}>
              <View style={[styles.dot, { bottom: scaleToPlot(values)[selectedIndex] }]} />
            </View>
          )}
        </>
      )}
    </ChartFrame>
  );
}
