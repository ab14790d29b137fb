import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { useStyles } from './Button.styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  outline: 'text',
  text: 'primary',
  destructive: 'negative',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** For a button inside a row, a header or a notice. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, isCompact, isLoading, isDisabled, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={isCompact && styles.compactTouchTarget}
      onPress={() => onPress()}
    >
      <View style={[styles.button, styles[variant], isCompact && styles.compact]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {icon && !isLoading && <Icon name={icon} color={labelColor} />}
        <Text
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
