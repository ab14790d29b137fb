import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { AccentColor } from '../domain/records/category';
import { AiMark, labelAiField } from './AiMark';
import { useStyles } from './Chip.styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  accent?: AccentColor;
  /** `button` opens a picker or acts; `radio` and `checkbox` report `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  hasMenu?: boolean;
  isAiFilled?: boolean;
  onPress(): void;
}

export function Chip(props: ChipProps) {
  const { label, icon, accent, role = 'button', isSelected = false, hasMenu, onPress } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={labelAiField(t, props.accessibilityLabel ?? label, props.isAiFilled)}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && (
          <Icon name={icon} size="sm" color={color} accent={isSelected ? undefined : accent} />
        )}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {props.isAiFilled && <AiMark />}
        {hasMenu && <Icon name="chevron-down" size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={useStyles().group}>{children}</View>;
}
