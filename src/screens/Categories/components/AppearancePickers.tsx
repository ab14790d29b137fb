import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '../../../components/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { ACCENT_COLORS, type AccentColor } from '../../../domain/records/category';
import { toTint } from '../../../theme/theme';
import { useTheme } from '../../../theme/useTheme';
import { CATEGORY_ICONS } from '../categoryIcons';
import { useStyles } from './AppearancePickers.styles';

interface OptionGridProps<Value> {
  label: string;
  options: readonly Value[];
  selectedOption: string;
  /** The color of the frame around the selected option. */
  accent: AccentColor;
  getOptionLabel(option: Value): string;
  renderOption(option: Value): ReactNode;
  onSelect(option: NoInfer<Value>): void;
}

function OptionGrid<Value extends string>(props: OptionGridProps<Value>) {
  const { label, options, selectedOption } = props;
  const styles = useStyles();
  const color = useTheme().accents[props.accent];
  const selectedColors = { borderColor: color, backgroundColor: toTint(color) };
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-label={props.getOptionLabel(option)}
            aria-checked={option === selectedOption}
            style={styles.cell}
            onPress={() => props.onSelect(option)}
          >
            <View style={[styles.option, option === selectedOption && selectedColors]}>
              {props.renderOption(option)}
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

interface AppearancePickersProps {
  color: AccentColor;
  icon: string;
  onSelectColor(color: AccentColor): void;
  onSelectIcon(icon: string): void;
}

export function AppearancePickers({
  color,
  icon,
  onSelectColor,
  onSelectIcon,
}: AppearancePickersProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { accents } = useTheme();
  return (
    <>
      <OptionGrid
        label={t('categories.color')}
        options={ACCENT_COLORS}
        selectedOption={color}
        accent={color}
        getOptionLabel={option => t(`categories.colors.${option}`)}
        renderOption={option => (
          <View style={[styles.swatch, { backgroundColor: accents[option] }]} />
        )}
        onSelect={onSelectColor}
      />
      <OptionGrid
        label={t('categories.icon')}
        options={CATEGORY_ICONS}
        selectedOption={icon}
        accent={color}
        getOptionLabel={option => t(`categories.icons.${option}`)}
        renderOption={option => (
          <Icon name={option} size="lg" accent={option === icon ? color : undefined} />
        )}
        onSelect={onSelectIcon}
      />
    </>
  );
}
