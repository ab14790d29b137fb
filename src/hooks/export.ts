import type { DateRange } from '../domain/dates';
import { countExportRows, shareExport } from '../services/export';
import { useLocalQuery } from './useLocalQuery';
import { useProgressMutation } from './useProgressMutation';

export function useExportRowCounts(range: DateRange) {
  return useLocalQuery({
    queryKey: ['exportRowCounts', range],
    tableNames: ['transactions', 'accounts', 'holdings', 'bills'],
    keepsPreviousData: true,
    load: session => countExportRows(session, range),
  });
}

export function useShareExport() {
  return useProgressMutation(shareExport);
}
