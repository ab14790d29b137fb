import { useState } from 'react';
import { assignColumn, type ColumnRole } from '../../../domain/csv/columnMapping';
import { DEFAULT_ENCODING } from '../../../domain/csv/decoding';
import { useImportPreview } from '../../../hooks/import';
import type { ImportChoices, ImportFile } from '../../../services/importPreview';

export function usePreviewViewModel(file: ImportFile) {
  const [choices, setChoices] = useState<ImportChoices>({});
  const { query, progress } = useImportPreview(file, choices);
  const storedLayout = query.data?.layout;
  // The controls show a choice at once, before the preview has been computed for it.
  const layout = storedLayout && {
    ...storedLayout,
    settings: { ...storedLayout.settings, ...choices },
  };

  function updateChoices(changes: ImportChoices): void {
    setChoices({ ...choices, ...changes });
  }

  const { includesDeletedRows = false, unmatchedRowIds = [] } = choices;

  function setRowMatched(rowId: string, isMatched: boolean): void {
    const otherIds = unmatchedRowIds.filter(id => id !== rowId);
    updateChoices({ unmatchedRowIds: isMatched ? otherIds : [...otherIds, rowId] });
  }

  return {
    query,
    progress,
    layout,
    encoding: choices.encoding ?? DEFAULT_ENCODING,
    includesDeletedRows,
    unmatchedRowIds,
    updateChoices,
    setRowMatched,
    /** Another encoding can reveal another header, so the other choices are dropped. */
    selectEncoding: (encoding: string) => setChoices({ encoding }),
    assignRole: (columnIndex: number, role: ColumnRole | null) =>
      updateChoices({ mapping: assignColumn(layout?.settings.mapping ?? {}, columnIndex, role) }),
  };
}
