/** Matches the account and category names of a file to records, and drafts the missing ones. */
import { createDeterministicId } from '../ids';
import { getAmountSign, roundAmount } from '../money';
import type { AccountFields } from '../records/account';
import { ACCENT_COLORS, type CategoryFields, type CategoryKind } from '../records/category';
import type { WithId } from '../records/fields';
import { getNextSort } from '../sortOrder';
import { normalizeSearchText } from '../text';
import type { AccountReference } from './statementRow';

export type AccountDraft = WithId<AccountFields>;
export type CategoryDraft = WithId<CategoryFields>;

export function getAccountKey(name: string, currency: string | undefined): string {
  return `${currency ?? ''}/${normalizeSearchText(name)}`;
}

/** An empty profile has a Cash account, which must not take rows without their opening balance. */
function lacksOpeningBalance(account: AccountDraft, { openingBalance = '0' }: AccountReference) {
  return getAmountSign(account.openingBalance) === 0 && getAmountSign(openingBalance) !== 0;
}

export function createAccountResolver(existingAccounts: readonly AccountDraft[]) {
  const accountByKey = new Map<string, AccountDraft>();
  const newAccounts: AccountDraft[] = [];
  const firstSort = getNextSort(existingAccounts);

  function registerAccount(account: AccountDraft): void {
    // The id key still matches an imported account after the user has renamed it.
    const keys = [account.currency, undefined].map(code => getAccountKey(account.name, code));
    [...keys, account.id]
      .filter(key => !accountByKey.has(key))
      .forEach(key => accountByKey.set(key, account));
  }

  function findAccount({ name, currency }: AccountReference): AccountDraft | undefined {
    return accountByKey.get(getAccountKey(name, currency));
  }

  /** A new account without a currency of its own takes `rowCurrency`. */
  function resolveAccount(reference: AccountReference, rowCurrency: string): AccountDraft {
    const namedAccount = findAccount(reference);
    if (namedAccount && !lacksOpeningBalance(namedAccount, reference)) {
      return namedAccount;
    }
    const { name, currency = rowCurrency, kind = 'bank' } = reference;
    const id = createDeterministicId('importedAccount', getAccountKey(name, currency));
    const renamedAccount = accountByKey.get(id);
    const account = renamedAccount ?? {
      id,
      name,
      kind,
      currency,
      openingBalance: reference.openingBalance ?? roundAmount(0, currency),
      groupId: null,
      sort: firstSort + newAccounts.length,
      archived: false,
    };
    if (!renamedAccount) {
      newAccounts.push(account);
    }
    registerAccount({ ...account, name });
    return account;
  }

  existingAccounts.forEach(registerAccount);
  return { findAccount, resolveAccount, newAccounts };
}

export function createCategoryResolver(existingCategories: readonly CategoryDraft[]) {
  const categoryByKey = new Map(existingCategories.map(category => [category.id, category]));
  const newCategories: CategoryDraft[] = [];
  const firstSort = getNextSort(existingCategories);

  /** An undefined `parentId` matches a category at either level. */
  function getKey(kind: CategoryKind, name: string, parentId: string | null | undefined): string {
    return `${kind}/${parentId}/${normalizeSearchText(name)}`;
  }

  function registerCategory(category: CategoryDraft): void {
    [category.parentId, undefined]
      .map(parentId => getKey(category.kind, category.name, parentId))
      .filter(key => !categoryByKey.has(key))
      .forEach(key => categoryByKey.set(key, category));
  }

  /** `parentName` is null for a top-level category, and undefined when the file does not say. */
  function resolveCategory(
    kind: CategoryKind,
    name: string,
    parentName: string | null | undefined,
  ): CategoryDraft {
    const parentId = parentName && resolveCategory(kind, parentName, null).id;
    const namedCategory = categoryByKey.get(getKey(kind, name, parentId));
    if (namedCategory) {
      return namedCategory;
    }
    const id = createDeterministicId('importedCategory', getKey(kind, name, parentId ?? null));
    const renamedCategory = categoryByKey.get(id);
    const category = renamedCategory ?? {
      id,
      name,
      kind,
      icon: 'tag-outline',
      color: ACCENT_COLORS[newCategories.length % ACCENT_COLORS.length] ?? 'slate',
      parentId: parentId ?? null,
      sort: firstSort + newCategories.length,
      archived: false,
    };
    if (!renamedCategory) {
      newCategories.push(category);
    }
    registerCategory({ ...category, name });
    return category;
  }

  existingCategories.forEach(registerCategory);
  return { resolveCategory, newCategories };
}
