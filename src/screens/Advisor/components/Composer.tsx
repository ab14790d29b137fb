import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { TextInput } from '../../../components/TextInput';
import { Touchable } from '../../../components/Touchable';
import { MAX_QUESTION_LENGTH } from '../../../domain/ai/limits';
import type { AdvisorViewModel } from '../viewmodel/useAdvisorViewModel';
import { useStyles } from './Composer.styles';

/** The question field. Its button sends the question, or stops the answer that is streaming. */
export function Composer({ viewModel }: { viewModel: AdvisorViewModel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isStreaming } = viewModel;
  return (
    <>
      {!viewModel.isOnline && (
        <Notice
          icon="cloud-off-outline"
          title={t('advisor.offlineTitle')}
          message={t('advisor.offlineMessage')}
        />
      )}
      <View style={styles.composer}>
        <TextInput
          label={t('advisor.question')}
          placeholder={t('advisor.question')}
          value={viewModel.typedQuestion}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          onChangeText={viewModel.setTypedQuestion}
          onSubmitEditing={viewModel.sendTypedQuestion}
        />
        <Touchable
          aria-label={isStreaming ? t('advisor.stop') : t('advisor.send')}
          disabled={!isStreaming && !viewModel.canSend}
          style={styles.button}
          onPress={isStreaming ? viewModel.stopAnswer : viewModel.sendTypedQuestion}
        >
          <Icon name={isStreaming ? 'stop' : 'arrow-up'} size="lg" color="onPrimary" />
        </Touchable>
      </View>
    </>
  );
}
