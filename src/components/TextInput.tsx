import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';
import { useTheme } from '../theme/useTheme';
import { MAX_FONT_SCALE } from './Text';
import { useStyles } from './TextInput.styles';

export interface TextInputProps extends NativeProps {
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame; it fills the row that contains it. */
export function TextInput({ label, style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      // iOS number pads have no return key; this adds a bar that closes them.
      inputAccessoryViewButtonLabel={t('common.done')}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      // Android would paint the selection opaque; its own theme has the same accent color.
      selectionColor={Platform.select({ ios: colors.primary })}
      style={[styles.input, style]}
      {...props}
    />
  );
}
