import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  error: unknown;
  isSaving: boolean;
  onSave(): void;
}

/** A modal editor with a Save button, and the cause of a failed save, above the keyboard. */
export function FormScreen({
  title,
  error,
  isSaving,
  onSave,
  children,
}: PropsWithChildren<FormScreenProps>) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      kind="modal"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={onSave} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
