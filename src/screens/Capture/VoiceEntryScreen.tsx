import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice, Notice, RetryNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { MAX_RECORDING_MS } from '../../domain/ai/limits';
import { JobCard } from './components/JobCard';
import { LevelMeter } from './components/LevelMeter';
import { RecordButton } from './components/RecordButton';
import { useVoiceEntryViewModel } from './viewmodel/useVoiceEntryViewModel';
import { useStyles } from './VoiceEntryScreen.styles';

/** `durationMs` is below one minute. */
function formatDuration(durationMs: number): string {
  return `0:${String(Math.floor(durationMs / 1000)).padStart(2, '0')}`;
}

export function VoiceEntryScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const viewModel = useVoiceEntryViewModel();
  const { recorderState, job, isOnline, waitingCount } = viewModel;
  const recording = recorderState.status === 'recording' ? recorderState : null;
  const manualEntryAction = { label: t('capture.enterManually'), onPress: viewModel.openEditor };

  return (
    <Screen
      kind="modal"
      title={t('capture.voice.title')}
      footer={
        <RecordButton
          isRecording={recording !== null}
          onStart={viewModel.startRecording}
          onFinish={viewModel.finishRecording}
        />
      }
    >
      {recorderState.status === 'denied' && (
        <Notice
          icon="microphone-off"
          tone="warning"
          title={t('capture.voice.deniedTitle')}
          message={t('capture.voice.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: viewModel.openSettings }}
        />
      )}
      {recorderState.status === 'failed' && (
        <ErrorNotice error={recorderState.error} action={manualEntryAction} />
      )}
      <RetryNotice error={viewModel.saveError} onRetry={viewModel.retrySave} />
      {!isOnline && (
        <Notice
          icon="cloud-off-outline"
          title={t('capture.willParseOnline')}
          message={
            waitingCount === 0
              ? t('capture.voice.offlineMessage')
              : t('capture.voice.waitingCount', { count: waitingCount })
          }
          action={manualEntryAction}
        />
      )}
      {isOnline && job && <JobCard job={job} onOpenEditor={viewModel.openEditor} />}
      <View style={styles.recorderStatus}>
        <View>
          <Text variant="display" color={recording ? 'text' : 'muted'} align="center">
            {formatDuration(recording?.elapsedMs ?? 0)}
          </Text>
          <Text variant="detail" color="muted" align="center">
            {t('capture.voice.timeLimit', { duration: formatDuration(MAX_RECORDING_MS) })}
          </Text>
        </View>
        <LevelMeter levels={recording?.levels ?? []} />
        <Text aria-live="polite" variant="detail" color="muted" align="center">
          {recorderState.status === 'tooShort'
            ? t('capture.voice.tooShort')
            : t('capture.voice.example')}
        </Text>
      </View>
    </Screen>
  );
}
