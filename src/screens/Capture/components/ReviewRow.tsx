import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { isJobWaiting } from '../../../domain/ai/pendingJob';
import { usePendingJobs } from '../../../hooks/pendingJobs';

/** The Dashboard's entry to unsaved recordings and receipts. Renders nothing without any. */
export function ReviewRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: jobs = [] } = usePendingJobs();
  if (jobs.length === 0) {
    return null;
  }
  const counts = [
    ['readyCount', jobs.filter(job => job.status === 'done').length],
    ['waitingCount', jobs.filter(isJobWaiting).length],
    ['failedCount', jobs.filter(job => job.status === 'failed').length],
  ] as const;
  return (
    <Card>
      <ListRow
        appearance={{ icon: 'creation-outline', accent: 'indigo' }}
        title={t('capture.review.title')}
        subtitle={counts
          .filter(([, count]) => count > 0)
          .map(([key, count]) => t(`capture.review.${key}`, { count }))
          .join(' · ')}
        isMultiline
        hasChevron
        onPress={() => navigation.navigate('Review')}
      />
    </Card>
  );
}
