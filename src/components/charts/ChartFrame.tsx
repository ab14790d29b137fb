import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { TOP_PADDING, useStyles } from './ChartFrame.styles';

/** The props of gifted-charts that leave only the data, starting at the left edge. */
export const BARE_CHART_PROPS = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisExtraHeight: 0,
  initialSpacing: 0,
  endSpacing: 0,
};

export interface ChartSelectionProps {
  label: string;
  /** What a screen reader announces for the selected point. */
  valueText: string;
  selectedIndex: number;
  onSelect(index: number): void;
  onRelease?(): void;
}

interface ChartFrameProps extends ChartSelectionProps {
  height: number;
  pointCount: number;
  /** Maps a position from 0 (left edge) to 1 (right edge) to the index of a point. */
  getIndexAt(fraction: number): number;
  children(width: number): ReactNode;
}

/**
 * Measures the width of a chart and selects a point by touch or by accessibility action.
 * The pointer of gifted-charts is not used, since it blocks the scrolling of the screen.
 */
export function ChartFrame(props: ChartFrameProps) {
  const { height, pointCount, selectedIndex, onRelease } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  function selectIndex(index: number): void {
    props.onSelect(Math.min(pointCount - 1, Math.max(0, index)));
  }

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(props.getIndexAt(nativeEvent.locationX / width));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={pointCount - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={props.valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      style={{ height: TOP_PADDING + height }}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedPoint}
      onResponderMove={selectTouchedPoint}
      onResponderRelease={onRelease}
      onResponderTerminate={onRelease}
    >
      <View style={styles.drawing}>{width > 0 && props.children(width)}</View>
    </View>
  );
}
