import type { AccountKind } from '../domain/records/account';
import type { CategoryFields } from '../domain/records/category';
import type { IconName } from './Icon';
import type { Appearance } from './IconBadge';

export const ACCOUNT_APPEARANCES: Record<AccountKind, Appearance> = {
  bank: { icon: 'bank-outline', accent: 'indigo' },
  credit_card: { icon: 'credit-card-outline', accent: 'pink' },
  investment: { icon: 'chart-line', accent: 'violet' },
  cash: { icon: 'cash', accent: 'emerald' },
};

export const TRANSFER_APPEARANCE: Appearance = { icon: 'swap-horizontal', accent: 'slate' };

export function getCategoryAppearance(
  category: Pick<CategoryFields, 'icon' | 'color'> | null | undefined,
): Appearance {
  // The icon font draws a question mark for a name that it does not have.
  return category
    ? { icon: category.icon as IconName, accent: category.color }
    : { icon: 'tag-outline', accent: 'slate' };
}
