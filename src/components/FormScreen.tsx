import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { FieldError } from './FieldFrame';
import { ErrorNotice } from './Notice';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  kind?: 'modal' | 'detail';
  error: unknown;
  /** Points to field errors that can be out of view. */
  validationMessage?: string;
  saveLabel?: string;
  isSaveDisabled?: boolean;
  isSaving: boolean;
  onSave(): void;
}

/** An editor with a Save button, and the cause of a failed save, above the keyboard. */
export function FormScreen({
  title,
  kind = 'modal',
  error,
  validationMessage,
  saveLabel,
  isSaveDisabled,
  isSaving,
  onSave,
  children,
}: PropsWithChildren<FormScreenProps>) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      kind={kind}
      hasFooterPanel
      footer={
        <>
          <ErrorNotice error={error} />
          <FieldError align="center" message={validationMessage} />
          <Button
            label={saveLabel ?? t('common.save')}
            isDisabled={isSaveDisabled}
            isLoading={isSaving}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
