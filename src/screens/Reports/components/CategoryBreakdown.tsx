import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DonutChart } from '../../../components/charts/DonutChart';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import type { DateRange } from '../../../domain/dates';
import type { CategoryKind } from '../../../domain/records/category';
import { useCategories } from '../../../hooks/categories';
import { useCategoryTotals } from '../../../hooks/totals';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import {
  type BreakdownInput,
  useCategoryBreakdownViewModel,
} from '../viewmodel/useCategoryBreakdownViewModel';
import { useStyles } from './CategoryBreakdown.styles';
import { TotalRow } from './TotalRow';

const COLLAPSED_ROW_COUNT = 5;

function BreakdownCard(input: BreakdownInput) {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const { rows, slices, selectedSlice, total, parent, toggleSlice } =
    useCategoryBreakdownViewModel(input);
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;

  if (rows.length === 0) {
    return (
      <Card>
        <EmptyState icon="chart-donut" message={t(`reports.emptyBreakdown.${input.type}`)} />
      </Card>
    );
  }
  return (
    <Card>
      {parent && (
        <View style={styles.levelActions}>
          <Button
            variant="text"
            isCompact
            icon="chevron-left"
            label={t('reports.allCategories')}
            onPress={parent.onClose}
          />
          <Button
            variant="text"
            isCompact
            label={t('common.seeAll')}
            accessibilityLabel={t('reports.seeAllInCategory', { name: parent.name })}
            onPress={parent.onSeeAll}
          />
        </View>
      )}
      {slices.length > 0 && (
        <DonutChart
          slices={slices.map(slice => ({
            value: slice.sharePercentage,
            accent: slice.appearance.accent,
          }))}
          selectedIndex={selectedSlice ? slices.indexOf(selectedSlice) : null}
          centerLabel={
            selectedSlice?.title ?? parent?.name ?? t(`reports.centerLabels.${input.type}`)
          }
          centerValue={formatter.formatAmount((selectedSlice ?? total).amount)}
          onPressSlice={toggleSlice}
        />
      )}
      {(isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows).map(row => (
        <TotalRow
          key={row.categoryId ?? 'uncategorized'}
          total={row}
          title={row.title}
          appearance={row.appearance}
          valueDetail={
            row.sharePercentage > 0 ? formatter.formatPercent(row.sharePercentage, 1) : undefined
          }
          onPress={row.onPress}
        />
      ))}
      {isCollapsed && (
        <Button
          variant="text"
          isCompact
          label={t('reports.showMore', { count: rows.length - COLLAPSED_ROW_COUNT })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

/** A donut and its rows. A row opens its subcategories, or else its transactions. */
export function CategoryBreakdown({
  range,
  type = 'expense',
}: {
  range: DateRange;
  type?: CategoryKind;
}) {
  const totalsQuery = useCategoryTotals(range);
  const categoriesQuery = useCategories();
  return (
    <QueryView query={categoriesQuery}>
      {categories => (
        <QueryView query={totalsQuery}>
          {totals => (
            <BreakdownCard
              key={type}
              range={range}
              type={type}
              totals={totals}
              categories={categories}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
