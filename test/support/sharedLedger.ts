/** Builds ledgers of several users through the emulators. */
import { removeMemberContract } from '../../src/domain/ledgers/contracts';
import { createLedger, joinLedger, runLedgerCommand } from '../../src/services/ledgers';
import type { Session } from '../../src/services/session';
import { createOnlineSession } from './emulatorSessions';
import { addSharedExpense, getLedger, getNets } from './ledgers';
import type { TestSession } from './sessions';
import { syncInOrder } from './syncPhones';

/** Creates an SGD ledger on the server, lets `members` join, and returns its id. */
export async function shareLedger(owner: Session, ...members: Session[]): Promise<string> {
  const ledgerId = await createLedger(owner, {
    name: 'Home',
    baseCurrency: 'SGD',
    displayName: 'Owner',
  });
  await owner.sync.syncNow();
  const inviteCode = (await getLedger(owner, ledgerId)).inviteCode ?? '';
  for (const [index, member] of members.entries()) {
    await joinLedger(member, { inviteCode, displayName: `Member ${index + 1}` });
  }
  await syncInOrder(owner, ...members.slice(0, -1));
  return ledgerId;
}

/** The members have different base currencies. */
export async function createSharedLedger() {
  const [owner, member] = await Promise.all([
    createOnlineSession(),
    createOnlineSession({ baseCurrency: 'EUR' }),
  ]);
  const ledgerId = await shareLedger(owner, member);
  return {
    owner,
    member,
    ledgerId,
    addExpense: (payer: TestSession, amount: string) =>
      addSharedExpense(payer, ledgerId, { amount, currency: 'SGD' }),
    getMemberNet: async (viewer: TestSession) => (await getNets(viewer, ledgerId))?.[member.userId],
    removeMember: () =>
      runLedgerCommand(owner, removeMemberContract, { ledgerId, memberId: member.userId }),
  };
}
