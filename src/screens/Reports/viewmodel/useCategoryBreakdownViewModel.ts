import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '../../../components/appearance';
import type { Appearance } from '../../../components/IconBadge';
import { indexById } from '../../../domain/collections';
import type { DateRange } from '../../../domain/dates';
import { ACCENT_COLORS, type Category, type CategoryKind } from '../../../domain/records/category';
import {
  addShares,
  type CategoryTotal,
  listSubcategoryTotals,
  mergeTotals,
  rollUpTotals,
} from '../../../domain/totals';
import { useProfile } from '../../../hooks/appContext';

export interface BreakdownInput {
  range: DateRange;
  type: CategoryKind;
  totals: readonly CategoryTotal[];
  categories: readonly Category[];
}

/** Subcategories often have their parent's color, so a repeated color takes an unused one. */
function assignDistinctAccents<Row extends { appearance: Appearance }>(rows: Row[]): Row[] {
  const accents = rows.map(row => row.appearance.accent);
  const unusedAccents = ACCENT_COLORS.filter(accent => !accents.includes(accent));
  return rows.map((row, index) => {
    const { icon, accent } = row.appearance;
    const replacement = accents.indexOf(accent) < index ? unusedAccents.shift() : undefined;
    return { ...row, appearance: { icon, accent: replacement ?? accent } };
  });
}

export function useCategoryBreakdownViewModel({ range, type, totals, categories }: BreakdownInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { baseCurrency } = useProfile();
  const [openParentId, setOpenParentId] = useState<string | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>();
  const categoryById = indexById(categories);

  function listTotalsInside(categoryId: string | null): CategoryTotal[] {
    return categoryId === null ? [] : listSubcategoryTotals(totals, type, categories, categoryId);
  }

  function showLevel(parentId: string | null): void {
    setOpenParentId(parentId);
    setSelectedId(undefined);
  }

  function openTransactions(
    title: string,
    categoryId: string | null,
    excludesSubcategories = false,
  ) {
    navigation.navigate('FilteredTransactions', {
      title,
      filter: { range, type, categoryId, excludesSubcategories },
    });
  }

  const innerTotals = listTotalsInside(openParentId);
  const parent = categories.find(({ id }) => id === openParentId && innerTotals.length > 0);
  const shownTotals = parent ? innerTotals : rollUpTotals(totals, type, categories, baseCurrency);

  const levelRows = addShares(shownTotals).map(total => {
    const { categoryId } = total;
    const category = categoryId === null ? undefined : categoryById.get(categoryId);
    const name = category?.name ?? t('common.uncategorized');
    const isOpenParent = categoryId === parent?.id;
    const title = isOpenParent ? t('reports.withoutSubcategory', { name }) : name;
    const hasSubtotals =
      !parent && listTotalsInside(categoryId).some(inner => inner.categoryId !== categoryId);
    return {
      ...total,
      title,
      appearance: getCategoryAppearance(category),
      onPress: () =>
        hasSubtotals ? showLevel(categoryId) : openTransactions(title, categoryId, isOpenParent),
    };
  });
  const rows = parent ? assignDistinctAccents(levelRows) : levelRows;
  const slices = rows.filter(row => row.sharePercentage > 0);

  return {
    rows,
    slices,
    selectedSlice: slices.find(slice => slice.categoryId === selectedId),
    total: mergeTotals(shownTotals, baseCurrency),
    parent: parent && {
      name: parent.name,
      onClose: () => showLevel(null),
      onSeeAll: () => openTransactions(parent.name, parent.id),
    },
    toggleSlice(sliceIndex: number) {
      const categoryId = slices[sliceIndex]?.categoryId;
      setSelectedId(categoryId === selectedId ? undefined : categoryId);
    },
  };
}
