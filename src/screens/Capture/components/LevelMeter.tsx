import { View } from 'react-native';
import { METER_HEIGHT, useStyles } from './LevelMeter.styles';

const BAR_COUNT = 22;

/** Draws the latest of `levels`, each from 0 to 1, with the newest at the right. */
export function LevelMeter({ levels }: { levels: readonly number[] }) {
  const styles = useStyles();
  const latestLevels = levels.slice(-BAR_COUNT);
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: BAR_COUNT }, (_, barIndex) => {
        const level = latestLevels[barIndex];
        return (
          <View
            key={barIndex}
            style={[
              styles.bar,
              level !== undefined && [styles.activeBar, { height: level * METER_HEIGHT }],
            ]}
          />
        );
      })}
    </View>
  );
}
