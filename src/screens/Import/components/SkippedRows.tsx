import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { SkippedRow } from '../../../domain/csv/problems';
import { getSkipMessage } from '../../../i18n/importMessages';
import { useCountOptions } from '../../shared/useCountOptions';

const INLINE_ROW_COUNT = 3;

function SkippedRowItem({ row }: { row: SkippedRow }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('dataTransfer.import.line', { lineNumber: row.lineNumber })}
      subtitle={getSkipMessage(t, row)}
      isMultiline
      appearance={{ icon: 'alert-outline', accent: 'amber' }}
    />
  );
}

export function SkippedRows({ rows }: { rows: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rows.length === 0) {
    return null;
  }
  const title = t('dataTransfer.import.skipped', getCountOptions(rows.length));
  const seeAllAction = { label: t('common.seeAll'), onPress: () => setIsSheetOpen(true) };
  return (
    <Section title={title} action={rows.length > INLINE_ROW_COUNT ? seeAllAction : undefined}>
      <Card>
        {rows.slice(0, INLINE_ROW_COUNT).map(row => (
          <SkippedRowItem key={row.lineNumber} row={row} />
        ))}
      </Card>
      {isSheetOpen && (
        <BottomSheet title={title} layout="list" onDismiss={() => setIsSheetOpen(false)}>
          <FlashList
            data={rows}
            keyExtractor={row => String(row.lineNumber)}
            renderItem={({ item }) => <SkippedRowItem row={item} />}
          />
        </BottomSheet>
      )}
    </Section>
  );
}
