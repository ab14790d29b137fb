import { collection, getCount, getFirestore } from 'firebase/firestore/lite';
import { callFunction } from '../../src/cloud/callFunction';
import { deleteAccountContract } from '../../src/domain/accountContracts';
import { NO_SHARING } from '../../src/domain/ledgers/ledger';
import { billTable } from '../../src/repositories/billRepository';
import { countUnsentRecords } from '../../src/repositories/ledgerEntryRepository';
import { listLedgers } from '../../src/repositories/ledgerRepository';
import { findRecord } from '../../src/repositories/recordTable';
import { transactionTable } from '../../src/repositories/transactionRepository';
import { exitLedger, joinLedger } from '../../src/services/ledgers';
import { deleteFirebaseApps } from '../support/emulatorSessions';
import { getLedger, getNets } from '../support/ledgers';
import { addBill } from '../support/planning';
import { createSharedLedger } from '../support/sharedLedger';
import { syncInOrder } from '../support/syncPhones';

afterAll(deleteFirebaseApps);

describe('a former member', () => {
  test('keeps their transactions, drops the ledger and has nothing to retry', async () => {
    const { member, ledgerId, addExpense, removeMember } = await createSharedLedger();
    const { id } = await addExpense(member, '30.00');
    await removeMember();

    await member.sync.syncNow();

    expect(await findRecord(member.database, transactionTable, id)).not.toBeNull();
    expect(await listLedgers(member.database)).toEqual([]);
    expect(await countUnsentRecords(member.database, ledgerId)).toBe(0);
  });

  test('has bills that are personal again', async () => {
    const { member, ledgerId } = await createSharedLedger();
    const { id } = await addBill(member, { ledgerId, splitWeights: { [member.userId]: '1' } });

    await exitLedger(member, { ledgerId, method: 'leave' });

    expect(await findRecord(member.database, billTable, id)).toMatchObject(NO_SHARING);
  });

  test('keeps their balance in the ledger, and sees it after joining again', async () => {
    const { owner, member, ledgerId, addExpense, getMemberNet } = await createSharedLedger();
    await addExpense(member, '30.00');
    await exitLedger(member, { ledgerId, method: 'leave' });
    await owner.sync.syncNow();
    expect(await getMemberNet(owner)).toBe('15.00');

    const inviteCode = (await getLedger(owner, ledgerId)).inviteCode ?? '';
    await joinLedger(member, { inviteCode, displayName: 'Member' });

    expect(await getMemberNet(member)).toBe('15.00');
  });
});

describe('deleting an account', () => {
  test('of the owner passes the ledger on and changes no balance', async () => {
    const { owner, member, ledgerId, addExpense } = await createSharedLedger();
    await addExpense(owner, '90.01');
    await addExpense(member, '30.01');
    await syncInOrder(owner, member);
    const netsBefore = await getNets(member, ledgerId);

    await callFunction(owner.cloud, deleteAccountContract, {});
    await member.sync.syncNow();

    expect(await getNets(member, ledgerId)).toEqual(netsBefore);
    expect((await getLedger(member, ledgerId)).ownerId).toBe(member.userId);
  });

  test('of a former member deletes their stream and name', async () => {
    const { owner, member, ledgerId, addExpense } = await createSharedLedger();
    await addExpense(member, '30.00');
    await exitLedger(member, { ledgerId, method: 'leave' });

    await callFunction(member.cloud, deleteAccountContract, {});
    await owner.sync.syncNow();

    const recordsPath = `ledgers/${ledgerId}/authors/${member.userId}/records`;
    const records = await getCount(collection(getFirestore(owner.cloud.app), recordsPath));
    expect(records.data().count).toBe(0);
    expect((await getLedger(owner, ledgerId)).members[1]).toMatchObject({
      status: 'deleted',
      displayName: null,
    });
  });
});
