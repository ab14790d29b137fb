import { useState } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/TextField';
import { useProfile } from '../../../hooks/appContext';

/** Asks only a user whose profile has no display name yet. */
export function DisplayNameField<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}) {
  const { t } = useTranslation();
  const [isMissing] = useState(useProfile().displayName === null);
  return isMissing ? (
    <FormTextField
      {...props}
      label={t('ledgers.form.displayName')}
      hint={t('ledgers.form.displayNameHint')}
      autoCapitalize="words"
      autoComplete="given-name"
    />
  ) : null;
}
