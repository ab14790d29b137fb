import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBackButton } from '../../components/useBackButton';
import type { PendingJob } from '../../domain/ai/pendingJob';
import { useReceiptPhoto } from '../../hooks/pendingJobs';
import type { Photo } from '../../platform/PhotoPicker';
import { CropEditor } from './components/CropEditor';
import { JobCard } from './components/JobCard';
import { ReceiptPhoto } from './components/ReceiptPhoto';
import { useReceiptScanViewModel } from './viewmodel/useReceiptScanViewModel';

interface StepProps {
  viewModel: ReturnType<typeof useReceiptScanViewModel>;
}

function SourceStep({ viewModel }: StepProps) {
  const { t } = useTranslation();
  const { isPicking, pickPhoto } = viewModel;
  return (
    <Screen
      kind="modal"
      title={t('capture.scan.title')}
      footer={
        <>
          <Button
            icon="camera-outline"
            label={t('capture.scan.camera')}
            isDisabled={isPicking}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('capture.scan.library')}
            isDisabled={isPicking}
            onPress={() => pickPhoto('library')}
          />
        </>
      }
    >
      {viewModel.isCameraDenied && (
        <Notice
          icon="camera-off-outline"
          tone="warning"
          title={t('capture.scan.deniedTitle')}
          message={t('capture.scan.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: viewModel.openSettings }}
        />
      )}
      <ErrorNotice error={viewModel.pickError} />
      {!viewModel.isOnline && (
        <Notice
          icon="cloud-off-outline"
          title={t('capture.willParseOnline')}
          message={t('capture.scan.offlineMessage')}
          action={{ label: t('capture.enterManually'), onPress: viewModel.openEditor }}
        />
      )}
      <EmptyState
        icon="receipt-text-outline"
        title={t('capture.scan.heading')}
        message={t('capture.scan.introduction')}
      />
    </Screen>
  );
}

function CropStep({ viewModel, photo }: StepProps & { photo: Photo }) {
  const { t } = useTranslation();
  useBackButton(true, viewModel.restartScan);
  return (
    <Screen
      title={t('capture.crop.title')}
      isScrollable={false}
      onBack={viewModel.restartScan}
      footer={
        <>
          <ErrorNotice error={viewModel.saveError} />
          <Text variant="detail" color="muted" align="center">
            {t('capture.crop.hint')}
          </Text>
          <Button
            label={t('capture.crop.confirm')}
            isLoading={viewModel.isSaving}
            onPress={viewModel.confirmCrop}
          />
          <Button variant="text" label={t('capture.crop.retake')} onPress={viewModel.restartScan} />
        </>
      }
    >
      <CropEditor photo={photo} area={viewModel.cropArea} onChange={viewModel.setCropArea} />
    </Screen>
  );
}

function ParseStep({ viewModel, job }: StepProps & { job: PendingJob }) {
  const { t } = useTranslation();
  const { data: photoUri } = useReceiptPhoto(job.payloadPath);
  return (
    <Screen
      kind="modal"
      title={t('capture.scan.title')}
      footer={
        <Button
          variant="secondary"
          label={t('capture.scan.scanAnother')}
          onPress={viewModel.restartScan}
        />
      }
    >
      <JobCard job={job} onOpenEditor={viewModel.openEditor} onDiscarded={viewModel.restartScan} />
      {photoUri ? <ReceiptPhoto uri={photoUri} /> : null}
    </Screen>
  );
}

export function ReceiptScanScreen() {
  const viewModel = useReceiptScanViewModel();
  const { job, photo } = viewModel;
  if (job) {
    return <ParseStep viewModel={viewModel} job={job} />;
  }
  return photo ? (
    <CropStep viewModel={viewModel} photo={photo} />
  ) : (
    <SourceStep viewModel={viewModel} />
  );
}
