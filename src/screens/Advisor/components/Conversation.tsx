import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { getErrorCode } from '../../../domain/errors';
import type { ConversationTurn } from '../../../hooks/advisor';
import type { AdvisorViewModel } from '../viewmodel/useAdvisorViewModel';
import { useStyles } from './Conversation.styles';

function TurnView({ turn, onRetry }: { turn: ConversationTurn; onRetry?: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { question, answer, status, error } = turn;
  const retryAction = onRetry && { label: t('common.retry'), onPress: onRetry };
  const plusAction = { label: t('capture.getPlus'), onPress: () => navigation.navigate('Paywall') };
  return (
    <Stack>
      <View style={styles.question}>
        <Text selectable>{question}</Text>
      </View>
      {answer !== '' && (
        <Text selectable aria-live="polite" aria-busy={status === 'streaming'}>
          {answer}
        </Text>
      )}
      {answer === '' && status === 'streaming' && (
        <Text color="muted">{t('advisor.thinking')}</Text>
      )}
      {status === 'stopped' && (
        <Notice icon="stop-circle-outline" message={t('advisor.stopped')} action={retryAction} />
      )}
      <ErrorNotice
        error={error}
        action={getErrorCode(error) === 'plusRequired' ? plusAction : retryAction}
      />
    </Stack>
  );
}

/** Keeps the end of the conversation in view while it grows. */
export function Conversation({ viewModel }: { viewModel: AdvisorViewModel }) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { turns, isOnline, retryQuestion } = viewModel;
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      {turns.map((turn, turnIndex) => (
        <TurnView
          key={turnIndex}
          turn={turn}
          onRetry={
            isOnline && turnIndex === turns.length - 1
              ? () => retryQuestion(turn.question)
              : undefined
          }
        />
      ))}
    </ScrollView>
  );
}
