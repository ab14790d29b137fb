import { createDeterministicId } from './ids';
import type { CategoryFields } from './records/category';
import type { WithId } from './records/fields';

const DEFAULT_CATEGORIES = {
  food: { kind: 'expense', icon: 'silverware-fork-knife', color: 'amber' },
  groceries: { kind: 'expense', icon: 'cart-outline', color: 'emerald' },
  transport: { kind: 'expense', icon: 'train', color: 'blue' },
  shopping: { kind: 'expense', icon: 'shopping-outline', color: 'pink' },
  housing: { kind: 'expense', icon: 'home-outline', color: 'indigo' },
  utilities: { kind: 'expense', icon: 'lightning-bolt-outline', color: 'violet' },
  health: { kind: 'expense', icon: 'heart-pulse', color: 'rose' },
  fun: { kind: 'expense', icon: 'movie-open-outline', color: 'cyan' },
  travel: { kind: 'expense', icon: 'airplane', color: 'teal' },
  education: { kind: 'expense', icon: 'school-outline', color: 'lime' },
  gifts: { kind: 'expense', icon: 'gift-outline', color: 'orange' },
  otherExpense: { kind: 'expense', icon: 'dots-horizontal', color: 'slate' },
  salary: { kind: 'income', icon: 'briefcase-outline', color: 'emerald' },
  investmentIncome: { kind: 'income', icon: 'chart-line', color: 'indigo' },
  otherIncome: { kind: 'income', icon: 'cash-plus', color: 'teal' },
} satisfies Record<string, Pick<CategoryFields, 'kind' | 'icon' | 'color'>>;

export type DefaultCategoryKey = keyof typeof DEFAULT_CATEGORIES;

export function getDefaultCategoryId(key: DefaultCategoryKey): string {
  return createDeterministicId('category', key);
}

/** An account's currency never changes, so it is part of the id. */
export function getDefaultAccountId(currency: string): string {
  return createDeterministicId('account', 'cash', currency);
}

export function createDefaultCategories(
  nameByKey: Record<DefaultCategoryKey, string>,
): WithId<CategoryFields>[] {
  const keys = Object.keys(DEFAULT_CATEGORIES) as DefaultCategoryKey[];
  return keys.map((key, sort) => ({
    ...DEFAULT_CATEGORIES[key],
    id: getDefaultCategoryId(key),
    name: nameByKey[key],
    parentId: null,
    sort,
    archived: false,
  }));
}
