import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';

const INLINE_ROW_COUNT = 3;

interface RowSectionProps<Row> {
  title: string;
  rows: readonly Row[];
  getKey(row: Row): string;
  renderRow(row: Row): ReactElement;
}

/** Shows the first of `rows`, and all of them in a sheet. Renders nothing without rows. */
export function RowSection<Row>({ title, rows, getKey, renderRow }: RowSectionProps<Row>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rows.length === 0) {
    return null;
  }
  const seeAllAction = { label: t('common.seeAll'), onPress: () => setIsSheetOpen(true) };
  return (
    <Section title={title} action={rows.length > INLINE_ROW_COUNT ? seeAllAction : undefined}>
      <Card>
        {rows.slice(0, INLINE_ROW_COUNT).map(row => (
          <Fragment key={getKey(row)}>{renderRow(row)}</Fragment>
        ))}
      </Card>
      {isSheetOpen && (
        <BottomSheet title={title} layout="list" onDismiss={() => setIsSheetOpen(false)}>
          <FlashList data={rows} keyExtractor={getKey} renderItem={({ item }) => renderRow(item)} />
        </BottomSheet>
      )}
    </Section>
  );
}
