import {
  addEntryRows,
  addPulledLedger,
  addSettlement,
  addSharedExpense,
  buildEntry,
  getNets,
} from '../../test/support/ledgers';
import { createTestSession } from '../../test/support/sessions';
import { getDefaultAccountId } from '../domain/defaultRecords';
import { getDayTotals } from '../repositories/transactionListRepository';
import { getToday } from './session';
import { listPayments, postSettlement, requestTransfers, undoSettlement } from './settlements';

const posting = { accountId: getDefaultAccountId('SGD'), merchant: 'Settlement' };

/** The user paid `ownAmount` and the member paid `otherAmount`, both split equally. */
async function createFixture(ownAmount = '90.00', otherAmount = '30.00') {
  const session = await createTestSession();
  const ledger = await addPulledLedger(session, ['member']);
  await addSharedExpense(session, ledger.id, { amount: ownAmount });
  await addEntryRows(session, [buildEntry(ledger, { authorId: 'member', amount: otherAmount })]);
  const range = { startDate: getToday(session), endDate: getToday(session) };
  return {
    session,
    ledgerId: ledger.id,
    transfer: { fromUserId: 'member', toUserId: session.userId, amount: '30.00' },
    getNetSpending: async () =>
      (await getDayTotals(session.database, { range }, 'SGD'))[0]?.netAmount,
  };
}

test('after posting, the spending of the payee equals their share', async () => {
  const { session, ledgerId, transfer, getNetSpending } = await createFixture();

  await addSettlement(session, { ledgerId, transfer, posting });

  expect(await getNetSpending()).toBe('-60.00');
});

test('after posting, the spending of the payer equals their share', async () => {
  const { session, ledgerId, getNetSpending } = await createFixture('30.00', '90.00');
  const transfer = { fromUserId: session.userId, toUserId: 'member', amount: '30.00' };

  await addSettlement(session, { ledgerId, transfer, posting });

  expect(await getNetSpending()).toBe('-60.00');
});

test('posting a payment twice makes one transaction', async () => {
  const { session, ledgerId, transfer, getNetSpending } = await createFixture();
  const settlement = await addSettlement(session, { ledgerId, transfer, posting });

  await postSettlement(session, { settlement, posting });

  expect(await getNetSpending()).toBe('-60.00');
});

test('two partial payments both count', async () => {
  const { session, ledgerId, transfer } = await createFixture();
  const partial = { ledgerId, transfer: { ...transfer, amount: '10.00' }, posting: null };

  await addSettlement(session, partial);
  await addSettlement(session, partial);

  expect((await getNets(session, ledgerId))?.member).toBe('-10.00');
});

test('undoing a payment restores the balance and deletes its posting', async () => {
  const { session, ledgerId, transfer, getNetSpending } = await createFixture();
  const settlement = await addSettlement(session, { ledgerId, transfer, posting });

  await undoSettlement(session, settlement);

  expect((await getNets(session, ledgerId))?.member).toBe('-30.00');
  expect(await getNetSpending()).toBe('-90.00');
});

test('a payment between two other members is refused and not stored', async () => {
  const { session, ledgerId, transfer } = await createFixture();
  const input = { ledgerId, transfer: { ...transfer, toUserId: 'chloe' }, posting: null };

  await expect(addSettlement(session, input)).rejects.toThrow('authorId must be');
  expect(await listPayments(session, ledgerId)).toEqual([]);
});

test('the server is not asked for transfers while an entry is unsent', async () => {
  const { session, ledgerId } = await createFixture();
  session.platform.isOnline.setValue(true);

  expect(await requestTransfers(session, ledgerId)).toBeNull();
});
