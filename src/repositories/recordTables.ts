import { accountGroupTable, accountTable } from './accountRepository';
import { billPaymentTable, billTable } from './billRepository';
import { budgetTable } from './budgetRepository';
import { categoryTable } from './categoryRepository';
import { conflictTable } from './conflictRepository';
import { holdingTable } from './holdingRepository';
import { profileTable } from './profileRepository';
import type { RecordTable } from './recordTable';
import { transactionTable } from './transactionRepository';

/** The tables of the user's personal stream, referenced tables first. */
export const PERSONAL_TABLES: readonly RecordTable[] = [
  // First, so that an overwritten edit reaches the cloud no later than the edit that replaces it.
  conflictTable,
  profileTable,
  accountGroupTable,
  accountTable,
  categoryTable,
  budgetTable,
  billTable,
  holdingTable,
  transactionTable,
  billPaymentTable,
];
