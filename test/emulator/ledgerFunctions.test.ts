import { doc, getDoc, getFirestore } from 'firebase/firestore/lite';
import { callFunction } from '../../src/cloud/callFunction';
import { createRandomId } from '../../src/domain/ids';
import {
  createLedgerContract,
  deleteLedgerContract,
  joinLedgerContract,
  leaveLedgerContract,
  removeMemberContract,
  renameLedgerContract,
  rotateInviteCodeContract,
  settleUpContract,
  transferOwnershipContract,
} from '../../src/domain/ledgers/contracts';
import { MAX_LEDGER_MEMBER_COUNT } from '../../src/domain/limits';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';
import { grantPlus } from '../support/plus';
import { setQuotaCount } from '../support/quotas';
import type { TestSession } from '../support/sessions';

afterAll(deleteFirebaseApps);

const createUser = () => createOnlineSession({ baseCurrency: null });

async function readDocument({ cloud }: TestSession, path: string) {
  return (await getDoc(doc(getFirestore(cloud.app), path))).data();
}

async function createLedger({ cloud }: TestSession, ledgerId = createRandomId()) {
  const request = { ledgerId, name: 'Home', baseCurrency: 'SGD', displayName: 'Owner' };
  await callFunction(cloud, createLedgerContract, request);
  return ledgerId;
}

function joinLedger({ cloud }: TestSession, inviteCode: string) {
  return callFunction(cloud, joinLedgerContract, { inviteCode, displayName: 'Member' });
}

/** A ledger with its owner, and a second user who has not joined. */
async function createInvitation() {
  const [owner, member] = await Promise.all([createUser(), createUser()]);
  const ledgerId = await createLedger(owner);
  const readLedger = (reader = owner) => readDocument(reader, `ledgers/${ledgerId}`);
  const inviteCode: string = (await readLedger())?.invite_code;
  return { owner, member, ledgerId, inviteCode, readLedger };
}

async function createSharedLedger() {
  const invitation = await createInvitation();
  await joinLedger(invitation.member, invitation.inviteCode);
  return invitation;
}

describe('creating', () => {
  test('the invite code has 8 characters without look-alikes', async () => {
    expect((await createInvitation()).inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test('a repeated call changes nothing', async () => {
    const { owner, ledgerId, readLedger } = await createInvitation();
    const ledgerBefore = await readLedger();

    await createLedger(owner, ledgerId);

    expect(await readLedger()).toEqual(ledgerBefore);
  });

  test('the id of another user’s ledger is refused', async () => {
    const { member, ledgerId } = await createInvitation();

    await expect(createLedger(member, ledgerId)).rejects.toMatchObject({ code: 'notLedgerOwner' });
  });

  test('an id that is not a UUID is refused', async () => {
    await expect(createLedger(await createUser(), 'home')).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  test('of two concurrent ledgers without Plus, one is refused', async () => {
    const owner = await createUser();

    const results = await Promise.allSettled([createLedger(owner), createLedger(owner)]);

    expect(results.filter(result => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'plusRequired' } },
    ]);
  });

  test('Plus allows a second ledger', async () => {
    const { owner } = await createInvitation();
    await grantPlus(owner);

    const ledgerId = await createLedger(owner);

    expect(await readDocument(owner, `ledgers/${ledgerId}`)).toMatchObject({ name: 'Home' });
  });
});

describe('joining', () => {
  test('a code is accepted in any case and spacing', async () => {
    const { member, ledgerId, inviteCode } = await createInvitation();
    const typedCode = ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)}`.toLowerCase();

    expect(await joinLedger(member, typedCode)).toEqual({ ledgerId });
  });

  test('the owner keeps their role when they enter their own code', async () => {
    const { owner, ledgerId, inviteCode } = await createInvitation();

    await joinLedger(owner, inviteCode);

    const member = await readDocument(owner, `ledgers/${ledgerId}/members/${owner.userId}`);
    expect(member?.role).toBe('owner');
  });

  test('after 10 failed codes even the right code is refused', async () => {
    const { member, inviteCode } = await createInvitation();
    for (let attemptCount = 0; attemptCount < 10; attemptCount++) {
      await expect(joinLedger(member, 'WRONG')).rejects.toMatchObject({
        code: 'inviteCodeNotFound',
      });
    }

    await expect(joinLedger(member, inviteCode)).rejects.toMatchObject({ code: 'tooManyAttempts' });
  });

  test('a 21st member is refused', async () => {
    const { member, inviteCode } = await createInvitation();
    for (let memberCount = 1; memberCount < MAX_LEDGER_MEMBER_COUNT; memberCount++) {
      await joinLedger(await createUser(), inviteCode);
    }

    await expect(joinLedger(member, inviteCode)).rejects.toMatchObject({ code: 'ledgerFull' });
  });

  test('a rotated code no longer works', async () => {
    const { owner, member, ledgerId, inviteCode } = await createInvitation();

    await callFunction(owner.cloud, rotateInviteCodeContract, { ledgerId, inviteCode });

    await expect(joinLedger(member, inviteCode)).rejects.toMatchObject({
      code: 'inviteCodeNotFound',
    });
  });

  test('a repeated rotation keeps the new code', async () => {
    const { owner, ledgerId, inviteCode, readLedger } = await createInvitation();
    await callFunction(owner.cloud, rotateInviteCodeContract, { ledgerId, inviteCode });
    const rotatedLedger = await readLedger();

    await callFunction(owner.cloud, rotateInviteCodeContract, { ledgerId, inviteCode });

    expect(await readLedger()).toEqual(rotatedLedger);
  });
});

describe('managing', () => {
  test('a member is refused every action of the owner', async () => {
    const { owner, member, ledgerId, inviteCode } = await createSharedLedger();
    const { cloud } = member;

    const results = await Promise.allSettled([
      callFunction(cloud, renameLedgerContract, { ledgerId, name: 'Mine' }),
      callFunction(cloud, rotateInviteCodeContract, { ledgerId, inviteCode }),
      callFunction(cloud, removeMemberContract, { ledgerId, memberId: owner.userId }),
      callFunction(cloud, transferOwnershipContract, { ledgerId, memberId: member.userId }),
      callFunction(cloud, deleteLedgerContract, { ledgerId }),
    ]);

    expect(results).toMatchObject(Array(5).fill({ reason: { code: 'notLedgerOwner' } }));
  });

  test('a non-member is refused the suggested transfers', async () => {
    const { member, ledgerId } = await createInvitation();

    await expect(callFunction(member.cloud, settleUpContract, { ledgerId })).rejects.toMatchObject({
      code: 'ledgerNotFound',
    });
  });

  test('a member over the quota is refused the suggested transfers', async () => {
    const { owner, ledgerId } = await createInvitation();
    await setQuotaCount(owner, 'settleUpCalls', 60);

    await expect(callFunction(owner.cloud, settleUpContract, { ledgerId })).rejects.toMatchObject({
      code: 'tooManyAttempts',
    });
  });

  test('a removed member cannot join again with the code that they know', async () => {
    const { owner, member, ledgerId, inviteCode } = await createSharedLedger();

    await callFunction(owner.cloud, removeMemberContract, { ledgerId, memberId: member.userId });

    await expect(joinLedger(member, inviteCode)).rejects.toMatchObject({
      code: 'inviteCodeNotFound',
    });
  });

  test('an owner who leaves passes ownership on, also when the call is repeated', async () => {
    const { owner, member, ledgerId, readLedger } = await createSharedLedger();

    await callFunction(owner.cloud, leaveLedgerContract, { ledgerId });
    await callFunction(owner.cloud, leaveLedgerContract, { ledgerId });

    expect((await readLedger(member))?.owner_id).toBe(member.userId);
  });

  test('ownership passes to the chosen member, also when the call is repeated', async () => {
    const { owner, member, ledgerId, readLedger } = await createSharedLedger();
    const request = { ledgerId, memberId: member.userId };

    await callFunction(owner.cloud, transferOwnershipContract, request);
    await callFunction(owner.cloud, transferOwnershipContract, request);

    expect((await readLedger())?.owner_id).toBe(member.userId);
  });

  test('ownership does not pass to an owner of another ledger without Plus', async () => {
    const { owner, member, ledgerId } = await createSharedLedger();
    await createLedger(member);

    await expect(
      callFunction(owner.cloud, transferOwnershipContract, { ledgerId, memberId: member.userId }),
    ).rejects.toMatchObject({ code: 'newOwnerNeedsPlus' });
  });

  test('deleting a ledger ends every membership, also when the call is repeated', async () => {
    const { owner, member, ledgerId } = await createSharedLedger();

    await callFunction(owner.cloud, deleteLedgerContract, { ledgerId });
    await callFunction(owner.cloud, deleteLedgerContract, { ledgerId });

    expect((await readDocument(member, `memberships/${member.userId}`))?.ledger_ids).toEqual([]);
  });

  test('a deleted ledger does not count toward the free limit', async () => {
    const { owner, ledgerId } = await createInvitation();
    await callFunction(owner.cloud, deleteLedgerContract, { ledgerId });

    const newLedgerId = await createLedger(owner);

    expect(await readDocument(owner, `ledgers/${newLedgerId}`)).toMatchObject({ name: 'Home' });
  });
});
