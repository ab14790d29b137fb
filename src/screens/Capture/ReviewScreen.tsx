import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { createCapturedDraft } from '../../domain/ai/pendingJob';
import { usePendingJobs } from '../../hooks/pendingJobs';
import type { ScreenProps } from '../../navigation/routes';
import { JobCard } from './components/JobCard';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('capture.review.title')}>
      <QueryView query={usePendingJobs()}>
        {jobs =>
          jobs.length === 0 ? (
            <EmptyState
              icon="check-all"
              title={t('capture.review.emptyTitle')}
              message={t('capture.review.emptyMessage')}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          ) : (
            jobs.map(job => (
              <JobCard
                key={job.id}
                job={job}
                onOpenEditor={() =>
                  navigation.navigate('TransactionEditor', createCapturedDraft(job))
                }
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
