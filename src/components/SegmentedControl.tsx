import { View } from 'react-native';
import { useStyles } from './SegmentedControl.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={styles.touchTarget}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
