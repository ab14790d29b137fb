import type { Category, CategoryKind } from './records/category';

/** Returns the unarchived categories of `kind`, each parent followed by its children. */
export function listSelectableCategories(
  categories: readonly Category[],
  kind?: CategoryKind,
): Category[] {
  const candidates = categories.filter(
    category => !category.archived && (kind === undefined || category.kind === kind),
  );
  return candidates
    .filter(category => category.parentId === null)
    .flatMap(parent => [parent, ...candidates.filter(child => child.parentId === parent.id)]);
}
