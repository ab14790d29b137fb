import { addHolding } from '../../test/support/holdings';
import { addBill } from '../../test/support/planning';
import { addAccount, addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { listAccountSections } from '../domain/accountLayout';
import { accountTable, listAccountGroups, listAccounts } from '../repositories/accountRepository';
import { getAccountBalance } from '../repositories/balanceRepository';
import { findRecord } from '../repositories/recordTable';
import { getCategoryTotals } from '../repositories/totalsRepository';
import {
  adjustBalance,
  deleteAccountGroup,
  deleteAccountIfUnused,
  restoreAccountGroup,
  saveAccount,
  saveAccountGroup,
  saveAccountPositions,
  saveGroupOrder,
} from './accounts';
import type { Session } from './session';
import { deleteTransaction } from './transactions';

const TODAY = '2024-07-10';

async function createSessionWithAccount() {
  const session = await createTestSession({ today: TODAY });
  const { id: accountId } = await addAccount(session, { openingBalance: '100.00' });
  const findAccount = () => findRecord(session.database, accountTable, accountId);
  return { session, accountId, findAccount };
}

async function getGroupName({ database }: Session, accountId: string) {
  const sections = listAccountSections(
    await listAccounts(database),
    await listAccountGroups(database),
  );
  const section = sections.find(({ accounts }) => accounts.some(({ id }) => id === accountId));
  return section?.group && section.group.name;
}

test('an edit keeps the currency and the opening balance', async () => {
  const { session, accountId, findAccount } = await createSessionWithAccount();

  await saveAccount(session, {
    accountId,
    values: { name: 'Wallet', kind: 'cash', currency: 'JPY', openingBalance: '0', groupId: null },
  });

  expect(await findAccount()).toMatchObject({
    name: 'Wallet',
    currency: 'SGD',
    openingBalance: '100.00',
  });
});

test("an adjustment sets today's balance and ignores future entries", async () => {
  const { session, accountId } = await createSessionWithAccount();
  await addTransaction(session, { accountId, amount: '30.00' });
  await addTransaction(session, { accountId, amount: '999.00', date: '2024-07-11' });

  await adjustBalance(session, { accountId, balance: '65.50' });

  expect((await getAccountBalance(session.database, accountId, TODAY)).amount).toBe('65.50');
});

test('an adjustment is neither income nor expense', async () => {
  const { session, accountId } = await createSessionWithAccount();

  await adjustBalance(session, { accountId, balance: '500.00' });

  const range = { startDate: '2000-01-01', endDate: '2100-01-01' };
  expect(await getCategoryTotals(session.database, range, 'SGD')).toEqual([]);
});

test('an adjustment that takes the opening balance over the limit is refused', async () => {
  const { session, accountId } = await createSessionWithAccount();
  await addTransaction(session, { accountId });

  const adjustment = adjustBalance(session, { accountId, balance: '9999999999999.99' });

  await expect(adjustment).rejects.toMatchObject({ code: 'invalidInput' });
});

const ADD_REFERENCE: Record<string, (session: Session, accountId: string) => Promise<unknown>> = {
  'an expense': (session, accountId) => addTransaction(session, { accountId }),
  'an incoming transfer': (session, toAccountId) =>
    addTransaction(session, { type: 'transfer', toAccountId, toAmount: '10.00' }),
  'a bill': (session, accountId) => addBill(session, { accountId }),
  'a holding': (session, accountId) => addHolding(session, { accountId }),
};

test.each(Object.entries(ADD_REFERENCE))('%s blocks deletion', async (_, addReference) => {
  const { session, accountId, findAccount } = await createSessionWithAccount();
  await addReference(session, accountId);

  expect(await deleteAccountIfUnused(session, accountId)).toBe('referenced');
  expect(await findAccount()).not.toBeNull();
});

test('a deleted transaction does not block deletion', async () => {
  const { session, accountId, findAccount } = await createSessionWithAccount();
  await deleteTransaction(session, (await addTransaction(session, { accountId })).id);

  await deleteAccountIfUnused(session, accountId);

  expect(await findAccount()).toBeNull();
});

test('saving an unchanged position does not edit the account', async () => {
  const { session, accountId, findAccount } = await createSessionWithAccount();

  await saveAccountPositions(session, [{ id: accountId, groupId: null, sort: 1 }]);

  expect(await findAccount()).toMatchObject({ version: 1 });
});

test('groups are listed in their saved order', async () => {
  const session = await createTestSession();
  const homeId = await saveAccountGroup(session, { name: 'Home' });
  const abroadId = await saveAccountGroup(session, { name: 'Abroad' });

  await saveGroupOrder(session, [abroadId, homeId]);

  expect(await listAccountGroups(session.database)).toMatchObject([
    { name: 'Abroad' },
    { name: 'Home' },
  ]);
});

test('the accounts of a deleted group have no group until it is restored', async () => {
  const session = await createTestSession();
  const groupId = await saveAccountGroup(session, { name: 'Abroad' });
  const account = await addAccount(session, { groupId });

  await deleteAccountGroup(session, groupId);
  expect(await getGroupName(session, account.id)).toBeNull();

  await restoreAccountGroup(session, groupId);
  expect(await getGroupName(session, account.id)).toBe('Abroad');
});
