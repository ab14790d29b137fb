import { removeMemberContract } from '../../src/domain/ledgers/contracts';
import { runLedgerCommand } from '../../src/services/ledgers';
import { createOnlineSession } from './emulatorSessions';
import { addSharedExpense, getNets, shareLedger } from './ledgers';
import type { TestSession } from './sessions';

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
