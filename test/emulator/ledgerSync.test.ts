import { renameLedgerContract } from '../../src/domain/ledgers/contracts';
import { NO_SHARING } from '../../src/domain/ledgers/ledger';
import { suggestTransfers } from '../../src/domain/settleUp';
import { countUnsentRecords } from '../../src/repositories/ledgerEntryRepository';
import { listLedgerNotices } from '../../src/repositories/ledgerRepository';
import { findRecord } from '../../src/repositories/recordTable';
import { transactionTable } from '../../src/repositories/transactionRepository';
import { refreshLedgerRates } from '../../src/services/ledgerRates';
import {
  changeDisplayName,
  createLedger,
  joinLedger,
  runLedgerCommand,
} from '../../src/services/ledgers';
import {
  loadNextSettlementId,
  recordSettlement,
  requestTransfers,
} from '../../src/services/settlements';
import { deleteTransaction, saveTransaction } from '../../src/services/transactions';
import {
  createOnlineSession,
  createSecondPhone,
  deleteFirebaseApps,
} from '../support/emulatorSessions';
import {
  addEntryRows,
  addSettlement,
  addSharedExpense,
  buildEntry,
  getLedger,
  getNets,
} from '../support/ledgers';
import type { TestSession } from '../support/sessions';
import { shareLedger, createSharedLedger } from '../support/sharedLedger';
import { syncInOrder, waitUntilLive } from '../support/syncPhones';
import { waitUntil } from '../support/waitUntil';

afterAll(deleteFirebaseApps);

const NEW_LEDGER = { name: 'Trip', baseCurrency: 'SGD', displayName: 'Owner' };

test('an entry reaches a listening member without a poll', async () => {
  const { owner, member, addExpense, getMemberNet } = await createSharedLedger();
  member.sync.start();
  await waitUntilLive(member);

  await addExpense(owner, '90.00');
  await owner.sync.syncNow();

  await waitUntil(async () => expect(await getMemberNet(member)).toBe('-45.00'));
  member.sync.stop();
});

test('a new member reaches a listening owner without a poll', async () => {
  const [owner, member] = await Promise.all([createOnlineSession(), createOnlineSession()]);
  const ledgerId = await shareLedger(owner);
  const inviteCode = (await getLedger(owner, ledgerId)).inviteCode ?? '';
  owner.sync.start();
  await waitUntilLive(owner);

  await joinLedger(member, { inviteCode, displayName: 'Member' });

  await waitUntil(async () => expect((await getLedger(owner, ledgerId)).members).toHaveLength(2));
  owner.sync.stop();
});

test('a member catches up with edits and deletions', async () => {
  const { owner, member, addExpense, getMemberNet } = await createSharedLedger();
  const [edited, deleted] = [await addExpense(owner, '90.00'), await addExpense(owner, '8.00')];
  await syncInOrder(owner, member);

  await saveTransaction(owner, { ...edited, amount: '50.00' });
  await deleteTransaction(owner, deleted.id);
  await syncInOrder(owner, member);

  expect(await getMemberNet(member)).toBe('-25.00');
});

test('both members and settleUp agree on entries in other currencies', async () => {
  const { owner, member, ledgerId } = await createSharedLedger();
  await addSharedExpense(owner, ledgerId, { amount: '9000', currency: 'JPY', date: '2024-07-10' });
  await addSharedExpense(member, ledgerId, { amount: '90.01', date: '2024-07-06' });
  await syncInOrder(owner, member, owner);
  await Promise.all([owner, member].map(refreshLedgerRates));

  const nets = (await getNets(owner, ledgerId)) ?? {};

  expect(await getNets(member, ledgerId)).toEqual(nets);
  expect(suggestTransfers(nets)).toHaveLength(1);
  expect(await requestTransfers(member, ledgerId)).toEqual(suggestTransfers(nets));
});

test('a payment that both record offline counts once, at the amount of the payee', async () => {
  const { owner, member, ledgerId, addExpense, getMemberNet } = await createSharedLedger();
  await addExpense(owner, '60.00');
  const parties = { fromUserId: member.userId, toUserId: owner.userId };
  const recordPayment = (session: TestSession, amount: string) =>
    addSettlement(session, { ledgerId, transfer: { ...parties, amount }, posting: null });

  await recordPayment(member, '30.00');
  await recordPayment(owner, '25.00');
  await syncInOrder(owner, member, owner);

  expect([await getMemberNet(owner), await getMemberNet(member)]).toEqual(['-5.00', '-5.00']);
});

test('a payment counts once when the other record arrives while the form is open', async () => {
  const { owner, member, ledgerId, addExpense, getMemberNet } = await createSharedLedger();
  await addExpense(owner, '60.00');
  const transfer = { fromUserId: member.userId, toUserId: owner.userId, amount: '30.00' };
  const settlementId = await loadNextSettlementId(owner, ledgerId, transfer);
  await addSettlement(member, { ledgerId, transfer, posting: null });
  await syncInOrder(member, owner);

  await recordSettlement(owner, { ledgerId, settlementId, transfer, posting: null });

  expect(await getMemberNet(owner)).toBe('0.00');
});

test('an edit on a second device of the author replaces the entry', async () => {
  const { owner, member, ledgerId, addExpense, getMemberNet } = await createSharedLedger();
  const expense = await addExpense(owner, '90.00');
  const tablet = await createSecondPhone(owner);
  await syncInOrder(owner, tablet);

  await saveTransaction(tablet, { ...expense, amount: '20.00' });
  await syncInOrder(tablet, owner, member);

  expect(await getMemberNet(member)).toBe('-10.00');
  expect(await countUnsentRecords(owner.database, ledgerId)).toBe(0);
});

test('a malformed entry is skipped by the other member and by settleUp', async () => {
  const { owner, member, ledgerId, addExpense, getMemberNet } = await createSharedLedger();
  const ledger = await getLedger(owner, ledgerId);
  const malformedFields = [
    { currency: 'ZZZ' },
    { date: '2024-13-45' },
    { splitWeights: { [member.userId]: '0' } },
  ];
  await addEntryRows(
    owner,
    malformedFields.map(fields => buildEntry(ledger, fields)),
    { isDirty: true, sequence: 0, deviceId: owner.deviceId },
  );
  await addExpense(owner, '90.00');

  await syncInOrder(owner, member);

  expect(await countUnsentRecords(owner.database, ledgerId)).toBe(0);
  expect(await getMemberNet(member)).toBe('-45.00');
  expect(await requestTransfers(member, ledgerId)).toMatchObject([{ amount: '45.00' }]);
});

test('an entry with an invalid edit stamp is skipped by settleUp too', async () => {
  const { owner, member, ledgerId } = await createSharedLedger();
  const entry = buildEntry(await getLedger(owner, ledgerId));
  await addEntryRows(owner, [entry], { isDirty: true, deviceId: owner.deviceId, updatedAt: -1 });

  await owner.sync.syncNow();

  expect(await countUnsentRecords(owner.database, ledgerId)).toBe(0);
  expect(await requestTransfers(member, ledgerId)).toEqual([]);
});

test('an entry that becomes malformed stops counting for a member who had it', async () => {
  const { owner, member, ledgerId, getMemberNet } = await createSharedLedger();
  const entry = buildEntry(await getLedger(owner, ledgerId));
  const metadata = { isDirty: true, deviceId: owner.deviceId };
  await addEntryRows(owner, [entry], metadata);
  await syncInOrder(owner, member);
  expect(await getMemberNet(member)).toBe('-5.00');

  await addEntryRows(owner, [{ ...entry, date: '2024-13-45' }], metadata);
  await syncInOrder(owner, member);

  expect(await getMemberNet(member)).toBe('0.00');
});

test('a new name reaches the other member', async () => {
  const { owner, member, ledgerId } = await createSharedLedger();

  await runLedgerCommand(owner, renameLedgerContract, { ledgerId, name: 'Flat' });
  await member.sync.syncNow();

  expect((await getLedger(member, ledgerId)).name).toBe('Flat');
});

test('a new display name reaches the other member', async () => {
  const { owner, member, ledgerId } = await createSharedLedger();

  await changeDisplayName(member, 'Renamed member');
  await owner.sync.syncNow();

  const { members } = await getLedger(owner, ledgerId);
  expect(members).toMatchObject([{ displayName: 'Owner' }, { displayName: 'Renamed member' }]);
});

describe('a ledger created offline', () => {
  test('reaches the server with its entries when the connection returns', async () => {
    const owner = await createOnlineSession();
    owner.platform.isOnline.setValue(false);
    const ledgerId = await createLedger(owner, NEW_LEDGER);
    await addSharedExpense(owner, ledgerId);

    owner.platform.isOnline.setValue(true);
    await owner.sync.syncNow();

    expect((await getLedger(owner, ledgerId)).inviteCode).toHaveLength(8);
    expect(await countUnsentRecords(owner.database, ledgerId)).toBe(0);
  });

  test('keeps its transactions as personal ones and says why when it needs Plus', async () => {
    const owner = await createOnlineSession();
    await shareLedger(owner);
    const ledgerId = await createLedger(owner, NEW_LEDGER);
    const { id } = await addSharedExpense(owner, ledgerId);

    await owner.sync.syncNow();

    expect(await findRecord(owner.database, transactionTable, id)).toMatchObject(NO_SHARING);
    expect(await listLedgerNotices(owner.database)).toEqual([
      { ledgerId, ledgerName: 'Trip', reason: 'plusRequired' },
    ]);
  });
});
