import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { Appearance } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { FREE_MONTHLY_ENTRY_COUNT } from '../../../domain/ai/limits';
import { isJobWaiting, type JobKind, type PendingJob } from '../../../domain/ai/pendingJob';
import { useIsOnline } from '../../../hooks/appContext';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useTheme } from '../../../theme/useTheme';
import { useJobActions } from '../viewmodel/useJobActions';
import { useStyles } from './JobCard.styles';

interface JobCardProps {
  job: PendingJob;
  onOpenEditor(): void;
  onDiscarded?(): void;
}

const APPEARANCES: Record<JobKind, Appearance> = {
  voice: { icon: 'microphone-outline', accent: 'indigo' },
  receipt: { icon: 'receipt-text-outline', accent: 'teal' },
};

/** Returns null for a draft that is ready. */
function getStatusMessage(t: TFunction, job: PendingJob, isReachable: boolean): string | null {
  switch (job.status) {
    case 'done':
      return job.result?.fields.amount ? null : t('capture.job.noAmount');
    case 'failed':
      return job.errorCode === 'plusRequired'
        ? t('capture.job.allowanceUsed', { limit: FREE_MONTHLY_ENTRY_COUNT })
        : t(`errors.${job.errorCode ?? 'unknown'}`);
    default:
      if (!isReachable) {
        return t('capture.willParseOnline');
      }
      return job.attempts === 0 ? t('capture.job.reading') : t('capture.job.retrying');
  }
}

/** A job's state and what the user can do with it. */
export function JobCard({ job, onOpenEditor, onDiscarded }: JobCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, formatter } = useTranslator();
  const navigation = useNavigation();
  const { retryJob, confirmDiscard } = useJobActions(job, onDiscarded);
  const isReachable = useIsOnline() && job.errorCode !== 'offline';
  const statusMessage = getStatusMessage(t, job, isReachable);
  const { amount, currency, merchant } = job.result?.fields ?? {};
  const isFailed = job.status === 'failed';

  return (
    <Card>
      <ListRow
        appearance={APPEARANCES[job.kind]}
        title={job.result?.transcript ?? merchant ?? t(`capture.kinds.${job.kind}`)}
        subtitle={formatter.formatInstant(job.capturedAt, 'dayMonthTime')}
        value={amount ? formatter.formatAmount(amount) : undefined}
        valueDetail={currency ?? undefined}
      />
      {statusMessage !== null && (
        <View aria-live="polite" style={styles.status}>
          {isJobWaiting(job) && isReachable && (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
          <Text variant="detail" color={isFailed ? 'negative' : 'muted'} style={styles.message}>
            {statusMessage}
          </Text>
        </View>
      )}
      <View style={styles.actions}>
        {job.errorCode === 'plusRequired' && (
          <Button
            variant="text"
            isCompact
            label={t('capture.getPlus')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {isFailed && (
          <Button variant="text" isCompact label={t('common.retry')} onPress={retryJob} />
        )}
        <Button
          variant="text"
          isCompact
          label={job.status === 'done' ? t('capture.job.review') : t('capture.enterManually')}
          onPress={onOpenEditor}
        />
        <Button
          variant="destructive"
          isCompact
          label={t('common.discard')}
          onPress={confirmDiscard}
        />
      </View>
    </Card>
  );
}
