import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './Touchable.styles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `highlight` suits a row without a background of its own. */
  feedback?: 'opacity' | 'highlight';
}

/** A button by default, with pressed and disabled states. */
export function Touchable({ style, feedback = 'opacity', disabled, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles[feedback], disabled && styles.disabled]}
      {...props}
    />
  );
}
