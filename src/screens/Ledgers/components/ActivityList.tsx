import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { ScreenList } from '../../../components/ScreenList';
import type { LedgerWithMembers } from '../../../domain/ledgers/ledger';
import { useSession } from '../../../hooks/appContext';
import { useLedgerActivity } from '../../../hooks/ledgers';
import type { Activity } from '../../../services/ledgerOverview';
import { useLedgerTexts } from '../viewmodel/useLedgerTexts';
import { EntrySheet } from './EntrySheet';

const PAGE_SIZE = 50;

export function ActivityList(props: { ledger: LedgerWithMembers; header: ReactElement }) {
  const { ledger } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { describeActivity } = useLedgerTexts(ledger);
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const query = useLedgerActivity(ledger, maxCount);
  const activities = query.error ? [] : query.data ?? [];
  const openEntry = activities.find(({ record }) => record.id === openEntryId);

  function openActivity({ kind, record }: Activity): void {
    if (kind === 'settlement') {
      navigation.navigate('SettleUp', { ledgerId: ledger.id });
    } else if (record.authorId === userId && !record.deleted) {
      navigation.navigate('TransactionEditor', { transactionId: record.transactionId });
    } else {
      setOpenEntryId(record.id);
    }
  }

  return (
    <>
      <ScreenList
        data={activities}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === activities.length - 1}>
            <ListRow {...describeActivity(item)} onPress={() => openActivity(item)} />
          </CardSegment>
        )}
        ListHeaderComponent={props.header}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => <EmptyState icon="receipt-text-outline" message={t('ledgers.activity.empty')} />}
          </QueryView>
        }
        onEndReached={() => activities.length === maxCount && setMaxCount(maxCount + PAGE_SIZE)}
      />
      {openEntry?.kind === 'entry' && (
        <EntrySheet ledger={ledger} activity={openEntry} onDismiss={() => setOpenEntryId(null)} />
      )}
    </>
  );
}
