import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFieldErrorMessage } from '../i18n/messages';
import { useStyles } from './Field.styles';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** A unit before the text, such as a currency code. */
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField({ label, hint, error, prefix, trailing, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {prefix !== undefined && <Text color="muted">{prefix}</Text>}
        <TextInput
          label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field, with its translated error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={getFieldErrorMessage(t, fieldState.error?.message)}
      onChangeText={field.onChange}
      {...props}
    />
  );
}
