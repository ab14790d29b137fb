import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../i18n/TranslatorProvider';
import type { ColorName, TextVariant } from '../theme/theme';
import { useStyles } from './HeadlineAmount.styles';
import { Text } from './Text';

interface HeadlineAmountProps {
  label: string;
  /** Shown after `label`, such as a status. */
  labelAccessory?: ReactNode;
  amount: string;
  currency: string;
  color?: ColorName;
}

/** Longer amounts take smaller variants, so 15 digits fit a screen of 320 points. */
function getVariants(characterCount: number): [integer: TextVariant, fraction: TextVariant] {
  if (characterCount <= 9) {
    return ['headline', 'figure'];
  }
  return characterCount <= 13 ? ['title', 'heading'] : ['figure', 'label'];
}

/** The one large number of a screen. */
export function HeadlineAmount({
  label,
  labelAccessory,
  amount,
  currency,
  color,
}: HeadlineAmountProps) {
  const styles = useStyles();
  const { formatAmount, decimalSeparator } = useFormatter();
  const [integerText = '', fractionDigits] = formatAmount(amount).split(decimalSeparator);
  const [integerVariant, fractionVariant] = getVariants(integerText.length);
  return (
    <View accessible>
      <View style={styles.labelLine}>
        <Text variant="detail" color="muted" style={styles.label}>
          {label}
        </Text>
        {labelAccessory}
      </View>
      <Text variant={integerVariant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        <Text variant="subheading" color="muted" style={[styles.inline, styles.currency]}>
          {`${currency}\u2002`}
        </Text>
        {integerText}
        {fractionDigits !== undefined && (
          <Text variant={fractionVariant} color="muted" style={styles.inline}>
            {decimalSeparator + fractionDigits}
          </Text>
        )}
      </Text>
    </View>
  );
}
