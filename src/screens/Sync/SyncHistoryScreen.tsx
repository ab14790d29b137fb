import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { SYNC_STATUSES } from '../../domain/changeLog';
import { ChangeRow } from './components/ChangeRow';
import { ConflictSheet } from './components/ConflictSheet';
import { SyncNotice } from './components/SyncNotice';
import { useStyles } from './SyncHistoryScreen.styles';
import type { HistoryItem } from './viewmodel/historyItems';
import { useSyncHistoryViewModel } from './viewmodel/useSyncHistoryViewModel';

export function SyncHistoryScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const viewModel = useSyncHistoryViewModel();
  const { status, setStatus, conflictId, setConflictId, isRetrying, retrySync } = viewModel;

  function renderItem({ item }: { item: HistoryItem }) {
    return item.kind === 'section' ? (
      <View style={styles.section}>
        <SectionHeader title={item.title} />
      </View>
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <ChangeRow
          row={item.row}
          today={viewModel.today}
          isRetrying={isRetrying}
          onRetry={retrySync}
          onOpenConflict={setConflictId}
        />
      </CardSegment>
    );
  }

  const header = (
    <Stack gap="sm">
      <SyncNotice isAlwaysShown />
      <ChipRow>
        {[null, ...SYNC_STATUSES].map(option => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? t(`sync.statuses.${option}`) : t('common.all')}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipRow>
    </Stack>
  );

  const emptyState = (
    <EmptyState
      icon="history"
      message={t(`sync.empty.${status ?? 'all'}`)}
      action={
        status
          ? { variant: 'secondary', label: t('sync.showAll'), onPress: () => setStatus(null) }
          : undefined
      }
    />
  );

  return (
    <Screen
      title={t('more.syncHistory')}
      isScrollable={false}
      actions={
        <IconButton
          icon="sync"
          label={t('sync.syncNow')}
          isDisabled={isRetrying}
          onPress={retrySync}
        />
      }
    >
      <ScreenList
        data={viewModel.items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.section}>
            <QueryView query={viewModel.query}>{() => emptyState}</QueryView>
          </View>
        }
        onEndReached={viewModel.loadNextPage}
        onEndReachedThreshold={2}
      />
      {conflictId && (
        <ConflictSheet conflictId={conflictId} onDismiss={() => setConflictId(null)} />
      )}
    </Screen>
  );
}
