import { useState } from 'react';
import { getPeriodMonth } from '../../../domain/budgetPeriod';
import type { DateRange } from '../../../domain/dates';
import type { CategoryKind } from '../../../domain/records/category';
import { getPresetRange, type ReportPreset } from '../../../domain/reportPeriod';
import { useProfile } from '../../../hooks/appContext';
import { useCategoryTotals } from '../../../hooks/totals';
import { useToday } from '../../../hooks/useToday';

export function useReportsViewModel() {
  const today = useToday();
  const { baseCurrency, monthStartDay } = useProfile();
  const [period, selectPeriod] = useState<ReportPreset | DateRange>('thisMonth');
  const [categoryKind, selectCategoryKind] = useState<CategoryKind>('expense');
  const isPreset = typeof period === 'string';
  const range = isPreset ? getPresetRange(period, today, monthStartDay) : period;
  return {
    baseCurrency,
    preset: isPreset ? period : null,
    range,
    lastTrendMonth: getPeriodMonth(range.endDate < today ? range.endDate : today, monthStartDay),
    totalsQuery: useCategoryTotals(range),
    categoryKind,
    selectPeriod,
    selectCategoryKind,
  };
}
