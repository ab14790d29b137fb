import type { Appearance } from '../../../components/IconBadge';
import type { AllocationShare } from '../../../domain/portfolio';
import type { AccentColor } from '../../../domain/records/category';

/** The colors of the largest currencies, in order. The others share `OTHER_ACCENT`. */
export const ALLOCATION_ACCENTS: AccentColor[] = ['indigo', 'cyan', 'amber', 'pink', 'emerald'];
export const OTHER_ACCENT: AccentColor = 'slate';

/** A holding has the color of its currency in the allocation bar. */
export function getHoldingAppearance(
  allocation: readonly AllocationShare[],
  currency: string,
): Appearance {
  const index = allocation.findIndex(share => share.currency === currency);
  return { icon: 'domain', accent: ALLOCATION_ACCENTS[index] ?? OTHER_ACCENT };
}
