import { useState } from 'react';
import { ALL_DATES, EXPORT_KINDS, type ExportKind } from '../../../domain/csv/exportFormat';
import type { DateRange } from '../../../domain/dates';
import { useExportRowCounts, useShareExport } from '../../../hooks/export';
import { usePeriodSelection } from '../../shared/usePeriodSelection';

export const EXPORT_PERIODS = ['month', 'custom', 'all'] as const;

export function useExportViewModel() {
  const monthSelection = usePeriodSelection();
  const [period, setPeriod] = useState<(typeof EXPORT_PERIODS)[number]>('month');
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const [excludedKinds, setExcludedKinds] = useState<ExportKind[]>([]);
  const range = {
    month: monthSelection.range,
    custom: customRange ?? monthSelection.range,
    all: ALL_DATES,
  }[period];
  const rowCountsQuery = useExportRowCounts(range);
  const sharing = useShareExport();
  const kinds = EXPORT_KINDS.filter(
    kind => rowCountsQuery.data?.[kind] && !excludedKinds.includes(kind),
  );

  return {
    period,
    monthSelection,
    range,
    rowCountsQuery,
    kinds,
    sharing,
    setPeriod,
    /** Each end of the range moves the other when it passes it. */
    setStartDate: (startDate: string) =>
      setCustomRange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate }),
    setEndDate: (endDate: string) =>
      setCustomRange({ startDate: endDate < range.startDate ? endDate : range.startDate, endDate }),
    setKindIncluded: (kind: ExportKind, isIncluded: boolean) =>
      setExcludedKinds(
        isIncluded ? excludedKinds.filter(other => other !== kind) : [...excludedKinds, kind],
      ),
    shareFiles: () => sharing.mutate({ range, kinds }),
  };
}
