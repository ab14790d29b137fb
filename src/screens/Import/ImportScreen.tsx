import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useCountOptions } from '../shared/useCountOptions';
import { ImportHistory } from './components/ImportHistory';
import { ImportPreviewStep } from './components/ImportPreviewStep';
import { ImportProgress } from './components/ImportProgress';
import { useImportViewModel } from './viewmodel/useImportViewModel';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const { file, picking, importing, undoing, ...viewModel } = useImportViewModel();
  const frame = { kind: 'modal', title: t('dataTransfer.import.title') } as const;

  if (undoing.isPending) {
    return (
      <Screen {...frame}>
        <ImportProgress task="undoing" fraction={undoing.progress} />
      </Screen>
    );
  }

  if (file) {
    return (
      <ImportPreviewStep
        key={file.id}
        file={file}
        error={picking.error ?? importing.error}
        importProgress={importing.isPending ? importing.progress : null}
        onChooseFile={viewModel.chooseFile}
        onImport={viewModel.startImport}
      />
    );
  }

  if (importing.isSuccess) {
    const transactionCount = importing.variables.plan.transactions.length;
    return (
      <Screen {...frame} footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        <EmptyState
          icon="check"
          title={t('dataTransfer.import.doneTitle', getCountOptions(transactionCount))}
          message={t('dataTransfer.import.doneMessage')}
          action={{
            variant: 'secondary',
            label: t('dataTransfer.import.chooseAnotherFile'),
            isLoading: picking.isPending,
            onPress: viewModel.chooseFile,
          }}
        >
          <Button
            variant="text"
            label={t('dataTransfer.import.undo')}
            onPress={() => viewModel.undoImport(importing.data)}
          />
        </EmptyState>
        <ErrorNotice error={picking.error} />
      </Screen>
    );
  }

  return (
    <Screen {...frame}>
      <ErrorNotice error={picking.error} />
      <EmptyState
        icon="tray-arrow-down"
        title={t('dataTransfer.import.introTitle')}
        message={t('dataTransfer.import.intro')}
        action={{
          label: t('dataTransfer.import.chooseFile'),
          isLoading: picking.isPending,
          onPress: viewModel.chooseFile,
        }}
      />
      <ImportHistory onUndo={viewModel.undoImport} />
    </Screen>
  );
}
