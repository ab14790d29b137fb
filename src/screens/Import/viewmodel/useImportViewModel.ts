import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useErrorToast, useToast } from '../../../components/ToastProvider';
import { usePickImportFile, useRunImport, useUndoImport } from '../../../hooks/import';
import type { ImportRequest } from '../../../services/import';
import type { ImportFile } from '../../../services/importPreview';

export function useImportViewModel() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const picking = usePickImportFile();
  const importing = useRunImport();
  const undoing = useUndoImport();
  const [file, setFile] = useState<ImportFile | null>(null);

  // The progress view explains why the screen stays open.
  usePreventRemove(importing.isPending || undoing.isPending, () => {});

  function chooseFile(): void {
    picking.mutate(undefined, {
      onSuccess(pickedFile) {
        if (pickedFile) {
          importing.reset();
          setFile(pickedFile);
        }
      },
    });
  }

  async function undoImport(importId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dataTransfer.import.undoTitle'),
      message: t('dataTransfer.import.undoMessage'),
      confirmLabel: t('dataTransfer.import.undo'),
      isDestructive: true,
    });
    if (isConfirmed) {
      undoing.mutate(
        { importId },
        {
          onSuccess() {
            importing.reset();
            showToast({ message: t('dataTransfer.import.undone') });
          },
          onError: showError,
        },
      );
    }
  }

  return {
    file,
    picking,
    importing,
    undoing,
    chooseFile,
    undoImport,
    startImport: (request: ImportRequest) =>
      importing.mutate(request, { onSuccess: () => setFile(null) }),
  };
}
