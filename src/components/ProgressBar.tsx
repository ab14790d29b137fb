import { View } from 'react-native';
import type { AccentColor } from '../domain/records/category';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { useStyles } from './ProgressBar.styles';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  fraction: number;
  label: string;
  color?: ColorName;
  /** Takes precedence over `color`. */
  accent?: AccentColor;
  /** Draws a tick at this fraction, such as the elapsed part of a period. */
  markerFraction?: number;
}

function toPercentage(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100));
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  accent,
  markerFraction,
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors, accents } = useTheme();
  const percentage = toPercentage(fraction);
  const backgroundColor = accent ? accents[accent] : colors[color];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor }]} />
      {markerFraction !== undefined && (
        <View style={[styles.marker, { left: `${toPercentage(markerFraction)}%` }]} />
      )}
    </View>
  );
}
