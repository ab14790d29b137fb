import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getAmountSign } from '../domain/money';
import type { ColorName, TextVariant } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { useStyles } from './Text.styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const styles = useStyles();
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Returns the text color of a gain or a loss. */
export function getGainColor(amount: string): ColorName {
  const sign = getAmountSign(amount);
  return sign > 0 ? 'positive' : sign < 0 ? 'negative' : 'text';
}
