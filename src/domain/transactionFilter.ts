import type { DateRange } from './dates';
import type { TransactionType } from './records/transaction';

/** An undefined property does not restrict the list. */
export interface TransactionFilter {
  range?: DateRange;
  type?: TransactionType;
  /** Matches both ends of a transfer. */
  accountId?: string;
  /** Includes the category's children. Null matches transactions without a category. */
  categoryId?: string | null;
  /** Leaves out the children of `categoryId`. */
  excludesSubcategories?: boolean;
  ledgerId?: string;
  currency?: string;
  /** The whole merchant name, ignoring case and accents. */
  merchant?: string;
  /** A part of the merchant or the note, ignoring case and accents. */
  searchText?: string;
}
