import { getDefaultCategoryId } from '../../src/domain/defaultRecords';
import { createDeterministicId } from '../../src/domain/ids';
import type { AccountFields, AccountGroupFields } from '../../src/domain/records/account';
import type { CategoryFields } from '../../src/domain/records/category';
import type { WithId } from '../../src/domain/records/fields';

/** Demo records have the same ids in every browser, so sync merges them. */
export function getDemoId(...parts: (string | number)[]): string {
  return createDeterministicId('demo', ...parts);
}

export const DEMO_GROUPS: WithId<AccountGroupFields>[] = ['Singapore', 'Abroad', 'Investments'].map(
  (name, sort) => ({ id: getDemoId('group', name), name, sort }),
);

function defineAccount(
  groupName: string,
  sort: number,
  fields: Pick<AccountFields, 'name' | 'kind' | 'currency' | 'openingBalance'>,
): WithId<AccountFields> {
  return {
    ...fields,
    id: getDemoId('account', fields.name),
    groupId: getDemoId('group', groupName),
    sort,
    archived: false,
  };
}

export const DEMO_ACCOUNTS = {
  everyday: defineAccount('Singapore', 0, {
    name: 'Everyday',
    kind: 'bank',
    currency: 'SGD',
    openingBalance: '9400.00',
  }),
  card: defineAccount('Singapore', 1, {
    name: 'Travel card',
    kind: 'credit_card',
    currency: 'SGD',
    openingBalance: '-640.00',
  }),
  yen: defineAccount('Abroad', 2, {
    name: 'Yen wallet',
    kind: 'cash',
    currency: 'JPY',
    openingBalance: '24000',
  }),
  euro: defineAccount('Abroad', 3, {
    name: 'Euro account',
    kind: 'bank',
    currency: 'EUR',
    openingBalance: '2150.00',
  }),
  broker: defineAccount('Investments', 4, {
    name: 'Broker',
    kind: 'investment',
    currency: 'SGD',
    openingBalance: '0.00',
  }),
};

export const DEMO_COFFEE_CATEGORY: WithId<CategoryFields> = {
  id: getDemoId('category', 'coffee'),
  name: 'Coffee',
  kind: 'expense',
  icon: 'coffee-outline',
  color: 'orange',
  parentId: getDefaultCategoryId('food'),
  sort: 100,
  archived: false,
};
