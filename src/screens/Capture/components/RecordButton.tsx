import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useStyles } from './RecordButton.styles';

interface RecordButtonProps {
  isRecording: boolean;
  onStart(): void;
  onFinish(): void;
}

/** A finger can drift this far from the button without ending the recording. */
const PRESS_RETENTION_DISTANCE = 200;

/** Records while it is held. For a screen reader, activating it starts or finishes the recording. */
export function RecordButton({ isRecording, onStart, onFinish }: RecordButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = isRecording ? t('capture.voice.release') : t('capture.voice.hold');
  const toggleRecording = isRecording ? onFinish : onStart;
  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={t('capture.voice.accessibilityHint')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => toggleRecording()}
        pressRetentionOffset={PRESS_RETENTION_DISTANCE}
        style={({ pressed }) => [
          styles.outerRing,
          (pressed || isRecording) && styles.activeOuterRing,
        ]}
        onPressIn={() => onStart()}
        onPressOut={() => onFinish()}
      >
        <View style={styles.button}>
          <Icon name="microphone" size="xl" color="onPrimary" />
        </View>
      </Pressable>
      <Text aria-hidden variant="bodyStrong">
        {label}
      </Text>
    </View>
  );
}
