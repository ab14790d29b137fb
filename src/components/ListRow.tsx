import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/theme';
import { Icon } from './Icon';
import { type Appearance, IconBadge } from './IconBadge';
import { useStyles } from './ListRow.styles';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps
  extends Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Lets the title and subtitle wrap, for sentences that must be read whole. */
  isMultiline?: boolean;
  appearance?: Appearance;
  /** Replaces the icon badge of `appearance`. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** The muted line below `value`. */
  valueDetail?: string;
  valueDetailColor?: ColorName;
  /** A control at the right, outside the row's own touch target. */
  trailing?: ReactNode;
  /** Content below the texts, such as a progress bar. */
  footer?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

function RowContent(props: ListRowProps) {
  const { title, subtitle, appearance, value, valueDetail } = props;
  const styles = useStyles();
  const lineCount = props.isMultiline ? undefined : 1;
  return (
    <>
      <View style={styles.line}>
        {props.leading ?? (appearance && <IconBadge {...appearance} />)}
        <View style={styles.columns}>
          <View style={styles.texts}>
            <Text variant="bodyStrong" color={props.titleColor} numberOfLines={lineCount}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color={props.subtitleColor ?? 'muted'}
                numberOfLines={lineCount}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {value !== undefined && (
            <View style={styles.values}>
              <Text variant="bodyStrong" color={props.valueColor} align="right">
                {value}
              </Text>
              {valueDetail ? (
                <Text variant="caption" color={props.valueDetailColor ?? 'muted'} align="right">
                  {valueDetail}
                </Text>
              ) : null}
            </View>
          )}
        </View>
        {props.isSelected && <Icon name="check" color="primary" />}
        {props.hasChevron && <Icon name="chevron-right" />}
      </View>
      {props.footer}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, valueDetail, trailing, isSelected, onPress } = props;
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-label={[title, subtitle, value, valueDetail].filter(Boolean).join(', ')}
          aria-checked={isSelected}
          accessibilityActions={props.accessibilityActions}
          onAccessibilityAction={props.onAccessibilityAction}
          feedback="highlight"
          disabled={props.isDisabled}
          style={styles.content}
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          <RowContent {...props} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}
