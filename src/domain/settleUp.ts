import { Decimal } from './decimal';
import { compareStrings } from './text';

export interface Transfer {
  fromUserId: string;
  toUserId: string;
  amount: string;
}

interface Party {
  userId: string;
  /** The positive amount that is still to pay or to receive. */
  remaining: Decimal;
}

/** Returns the parties with a remaining amount, largest first. */
function sortOpenParties(parties: readonly Party[]): Party[] {
  return parties
    .filter(party => party.remaining.greaterThan(0))
    .sort(
      (left, right) =>
        right.remaining.comparedTo(left.remaining) || compareStrings(left.userId, right.userId),
    );
}

/** Prefers equal and opposite amounts, which settle two parties with one transfer. */
function findNextPair(debtors: readonly Party[], creditors: readonly Party[]) {
  const openDebtors = sortOpenParties(debtors);
  const openCreditors = sortOpenParties(creditors);
  for (const debtor of openDebtors) {
    const creditor = openCreditors.find(({ remaining }) => remaining.equals(debtor.remaining));
    if (creditor) {
      return { debtor, creditor };
    }
  }
  const [debtor] = openDebtors;
  const [creditor] = openCreditors;
  return debtor && creditor ? { debtor, creditor } : null;
}

/**
 * Returns at most n − 1 transfers that bring n nets to zero. A positive net is owed money.
 * The nets must sum to zero; the amounts have the scale of the nets.
 */
export function suggestTransfers(netByUserId: Readonly<Record<string, string>>): Transfer[] {
  const nets = Object.entries(netByUserId);
  const scale = Math.max(0, ...nets.map(([, net]) => net.split('.')[1]?.length ?? 0));
  const creditors = nets.map(([userId, net]) => ({ userId, remaining: new Decimal(net) }));
  const debtors = creditors.map(party => ({ ...party, remaining: party.remaining.negated() }));

  const transfers: Transfer[] = [];
  for (let pair = findNextPair(debtors, creditors); pair; pair = findNextPair(debtors, creditors)) {
    const { debtor, creditor } = pair;
    const amount = Decimal.min(debtor.remaining, creditor.remaining);
    debtor.remaining = debtor.remaining.minus(amount);
    creditor.remaining = creditor.remaining.minus(amount);
    transfers.push({
      fromUserId: debtor.userId,
      toUserId: creditor.userId,
      amount: amount.toFixed(scale),
    });
  }
  return transfers;
}
