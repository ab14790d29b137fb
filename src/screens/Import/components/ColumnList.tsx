import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PickerSheet } from '../../../components/PickerSheet';
import { Section } from '../../../components/Section';
import { COLUMN_ROLES, type ColumnRole, findColumnRole } from '../../../domain/csv/columnMapping';
import { SAMPLE_ROW_COUNT } from '../../../domain/csv/limits';
import { listFilledCells } from '../../../domain/csv/rows';
import type { ImportLayout } from '../../../services/importPreview';

interface ColumnListProps {
  layout: ImportLayout;
  onAssign(columnIndex: number, role: ColumnRole | null): void;
}

const MAX_LISTED_COLUMN_COUNT = 100;

/** The file's filled columns, each with an example and the role that it is read as. */
export function ColumnList({ layout: { table, settings }, onAssign }: ColumnListProps) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.min(table.columnCount, MAX_LISTED_COLUMN_COUNT);
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    name:
      table.header?.[index] || t('dataTransfer.import.columnNumber', { columnNumber: index + 1 }),
    example: listFilledCells(sampleRows, index)[0],
    role: findColumnRole(settings.mapping, index),
  })).filter(column => column.role || column.example);
  const editedColumn = columns.find(column => column.index === editedIndex);

  function getRoleLabel(role: ColumnRole | null): string {
    return role ? t(`dataTransfer.import.roles.${role}`) : t('dataTransfer.import.unusedColumn');
  }

  return (
    <Section title={t('dataTransfer.import.columns')}>
      <Card>
        {columns.map(({ index, name, example, role }) => (
          <ListRow
            key={index}
            title={name}
            subtitle={example}
            value={getRoleLabel(role)}
            valueColor={role ? 'primary' : 'muted'}
            hasChevron
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </Card>
      {editedColumn && (
        <PickerSheet
          title={editedColumn.name}
          options={[null, ...COLUMN_ROLES].map(value => ({ value, title: getRoleLabel(value) }))}
          selectedValue={editedColumn.role}
          onSelect={role => onAssign(editedColumn.index, role)}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
