import { useTranslation } from 'react-i18next';
import { useStyles } from './Field.styles';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import type { Appearance } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  /** The label of the current choice; undefined shows "Choose". */
  value: string | undefined;
  appearance?: Appearance;
  isDisabled?: boolean;
  onPress(): void;
}

/** A form field that opens a picker. */
export function SelectField({
  value,
  appearance,
  isDisabled,
  onPress,
  ...frame
}: SelectFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const valueLabel = value ?? t('common.choose');
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}, ${valueLabel}`}
        disabled={isDisabled}
        style={[styles.box, frame.error !== undefined && styles.invalid]}
        onPress={() => onPress()}
      >
        {appearance && <Icon name={appearance.icon} accent={appearance.accent} />}
        <Text color={value === undefined ? 'muted' : 'text'} numberOfLines={1} style={styles.value}>
          {valueLabel}
        </Text>
        {!isDisabled && <Icon name="chevron-down" />}
      </Touchable>
    </FieldFrame>
  );
}
