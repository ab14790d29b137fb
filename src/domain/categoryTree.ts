import type { Category, CategoryKind } from './records/category';

export interface CategoryBranch {
  parent: Category;
  children: Category[];
}

/** Returns the unarchived categories of `kind`. An archived parent hides its children. */
export function buildCategoryTree(
  categories: readonly Category[],
  kind?: CategoryKind,
): CategoryBranch[] {
  const candidates = categories.filter(
    category => !category.archived && (kind === undefined || category.kind === kind),
  );
  return candidates
    .filter(category => category.parentId === null)
    .map(parent => ({
      parent,
      children: candidates.filter(child => child.parentId === parent.id),
    }));
}

/** Returns the unarchived categories of `kind`, each parent followed by its children. */
export function listSelectableCategories(
  categories: readonly Category[],
  kind?: CategoryKind,
): Category[] {
  return buildCategoryTree(categories, kind).flatMap(({ parent, children }) => [
    parent,
    ...children,
  ]);
}

/** Returns `categoryId` and the ids of its children, archived ones included. */
export function getSubtreeIds(
  categories: readonly Category[],
  categoryId: string | null,
): Set<string | null> {
  const children = categories.filter(category => category.parentId === categoryId);
  return new Set([categoryId, ...children.map(child => child.id)]);
}
