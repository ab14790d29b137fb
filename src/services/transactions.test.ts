import { addAccount, addCategory, addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { getDefaultCategoryId } from '../domain/defaultRecords';
import { categoryTable, listCategories } from '../repositories/categoryRepository';
import { PAGE_SIZE } from '../repositories/transactionListRepository';
import { deleteTransaction, loadTransactionPage, restoreTransaction } from './transactions';

async function listMerchants(session, filter) {
  const { transactions } = await loadTransactionPage(session, filter, null);
  return transactions.map(({ merchant }) => merchant);
}

async function addTransactionsOverPageSize(session) {
  for (let index = 0; index <= PAGE_SIZE; index++) {
    await addTransaction(session, { amount: '1.00' });
  }
}

test('search ignores case and accents', async () => {
  const session = await createTestSession();
  await addTransaction(session, { merchant: 'Café Straße' });
  await addTransaction(session, { merchant: 'Bookshop' });

  expect(await listMerchants(session, { searchText: 'CAFE strasse' })).toEqual(['Café Straße']);
});

test('search matches notes', async () => {
  const session = await createTestSession();
  await addTransaction(session, { merchant: 'Florist', note: 'Birthday' });

  expect(await listMerchants(session, { searchText: 'birth' })).toEqual(['Florist']);
});

test.each(['%', '_', '\\', "'"])('search treats %s as text', async character => {
  const session = await createTestSession();
  await addTransaction(session, { merchant: `A${character}B` });
  await addTransaction(session, { merchant: 'AxB' });

  expect(await listMerchants(session, { searchText: `a${character}b` })).toEqual([
    `A${character}B`,
  ]);
});

test('the account filter matches both ends of a transfer', async () => {
  const session = await createTestSession();
  const { id: accountId } = await addAccount(session);
  await addTransaction(session, {
    type: 'transfer',
    toAccountId: accountId,
    toAmount: '10.00',
    date: '2024-07-02',
  });
  await addTransaction(session, { accountId, date: '2024-07-03' });
  await addTransaction(session);

  const { transactions } = await loadTransactionPage(session, { accountId }, null);

  expect(transactions.map(({ type }) => type)).toEqual(['expense', 'transfer']);
});

test('the category filter includes child categories', async () => {
  const session = await createTestSession();
  const categoryId = getDefaultCategoryId('food');
  const child = await addCategory(session, { parentId: categoryId });
  await addTransaction(session, { merchant: 'Kopi', categoryId: child.id });
  await addTransaction(session, { merchant: 'Taxi' });

  expect(await listMerchants(session, { categoryId })).toEqual(['Kopi']);
});

describe('when another device has deleted the category of a transaction', () => {
  const parentId = getDefaultCategoryId('food');

  async function createSessionWithoutCategory() {
    const session = await createTestSession();
    const { id: categoryId } = await addCategory(session, { parentId });
    await addTransaction(session, { merchant: 'Kopi', categoryId });
    await session.records.write(batch => batch.remove(categoryTable, [categoryId]));
    return session;
  }

  test('it is listed as uncategorized', async () => {
    const session = await createSessionWithoutCategory();

    expect(await listMerchants(session, { categoryId: null })).toEqual(['Kopi']);
  });

  test('it is not listed under the former parent', async () => {
    const session = await createSessionWithoutCategory();

    expect(await listMerchants(session, { categoryId: parentId })).toEqual([]);
  });
});

test('a category whose parent another device has deleted is top-level', async () => {
  const session = await createTestSession();
  const parent = await addCategory(session, { name: 'Drinks' });
  const { id } = await addCategory(session, { parentId: parent.id });

  await session.records.write(batch => batch.remove(categoryTable, [parent.id]));

  expect(await listCategories(session.database)).toContainEqual(
    expect.objectContaining({ id, parentId: null }),
  );
});

test('pages of rows with equal sort times neither skip nor repeat a row', async () => {
  const session = await createTestSession();
  await addTransactionsOverPageSize(session);

  const firstPage = await loadTransactionPage(session, {}, null);
  const secondPage = await loadTransactionPage(session, {}, firstPage.nextCursor);

  const ids = [...firstPage.transactions, ...secondPage.transactions].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([PAGE_SIZE + 1, PAGE_SIZE + 1]);
});

test('the subtotal of a day includes its rows on later pages', async () => {
  const session = await createTestSession();
  await addTransactionsOverPageSize(session);

  const { dayTotals } = await loadTransactionPage(session, {}, null);

  expect(dayTotals).toEqual([{ date: '2024-07-10', netAmount: '-51.00' }]);
});

test('a restored transaction is listed again', async () => {
  const session = await createTestSession();
  const { id } = await addTransaction(session, { merchant: 'Kopi' });
  await deleteTransaction(session, id);

  await restoreTransaction(session, id);

  expect(await listMerchants(session, {})).toEqual(['Kopi']);
});
