import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme/theme';
import { useTheme } from '../../../theme/useTheme';
import { useStyles } from './BudgetRing.styles';

const RING_SIZE = 72;
const CENTER = RING_SIZE / 2;

interface BudgetRingProps {
  /** A value above 1 draws a full ring. */
  fraction: number;
  text: string;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the label. */
export function BudgetRing({ fraction, text, color = 'primary' }: BudgetRingProps) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const radius = CENTER - sizes.bar / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: CENTER, cy: CENTER, r: radius, strokeWidth: sizes.bar, fill: 'none' };
  return (
    <View aria-hidden>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={colors.fill} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={styles.center}>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </Text>
      </View>
    </View>
  );
}
