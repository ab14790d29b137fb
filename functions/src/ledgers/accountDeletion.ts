import { getFirestore } from 'firebase-admin/firestore';
import { computeClosingAmounts } from '../../../src/domain/ledgers/balances';
import { findMember } from '../../../src/domain/ledgers/ledger';
import { getMembershipsReference, getStreamReference, readLedger } from './ledgerStore';
import { purgeIfClosed } from './lifecycle';
import { endMembership } from './membership';
import { loadBalanceInputs } from './settleUp';

/** The status is committed first, so the stream is deleted only after its amounts are kept. */
async function deleteMemberData(ledgerId: string, userId: string): Promise<void> {
  await getFirestore().runTransaction(async transaction => {
    const ledger = await readLedger(transaction, ledgerId);
    const member = ledger && findMember(ledger, userId);
    if (!ledger || !member || member.status === 'deleted') {
      return;
    }
    const { records, findRate } = await loadBalanceInputs(ledger);
    endMembership(transaction, ledger, {
      ...member,
      status: 'deleted',
      displayName: null,
      closingAmounts: computeClosingAmounts(ledger, records, userId, findRate),
    });
  });
  await getFirestore().recursiveDelete(getStreamReference(ledgerId, userId));
  await purgeIfClosed(ledgerId);
}

/** Covers the ledgers that the user has left too, where their stream and name remain. */
export async function deleteLedgerData(userId: string): Promise<void> {
  const memberships = await getMembershipsReference(userId).get();
  const ledgerIds: string[] = memberships.get('joined_ledger_ids') ?? [];
  for (const ledgerId of ledgerIds) {
    await deleteMemberData(ledgerId, userId);
  }
  await memberships.ref.delete();
}
