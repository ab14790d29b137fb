import { groupItems } from '../collections';
import { getMinorUnits } from '../currencies';
import { Decimal, sumDecimals } from '../decimal';
import { roundAmount } from '../money';
import type { SplitWeights } from '../records/transaction';
import { compareStrings } from '../text';

export interface SplitAmount {
  /** Negative for a refund. */
  amount: string;
  splitWeights: SplitWeights;
}

/**
 * A share such as 1/3 is inexact in its 50th digit. Rounding a total to this many decimals removes
 * that error, so equal remainders tie whatever the order of summation.
 */
const EXACT_DECIMAL_COUNT = 16;

function sumExactShares(splitAmounts: readonly SplitAmount[]): Map<string, Decimal> {
  const shareByUserId = new Map<string, Decimal>();
  const groups = groupItems(splitAmounts, ({ splitWeights }) => JSON.stringify(splitWeights));
  for (const group of groups.values()) {
    const weights = group[0]?.splitWeights ?? {};
    const groupTotal = sumDecimals(group.map(({ amount }) => amount));
    const amountPerWeight = groupTotal.dividedBy(sumDecimals(Object.values(weights)));
    for (const [userId, weight] of Object.entries(weights)) {
      shareByUserId.set(userId, amountPerWeight.times(weight).plus(shareByUserId.get(userId) ?? 0));
    }
  }
  return shareByUserId;
}

/**
 * Returns each participant's total share. The totals are rounded once, by largest remainder with
 * ties broken by user id, so they sum to the sum of the amounts.
 */
export function allocateShares(
  splitAmounts: readonly SplitAmount[],
  currency: string,
): Map<string, string> {
  const minorUnits = getMinorUnits(currency);
  const minorUnit = new Decimal(10).toPower(-minorUnits);
  const shares = [...sumExactShares(splitAmounts)].map(([userId, total]) => {
    const exactShare = total.toDecimalPlaces(EXACT_DECIMAL_COUNT);
    const floor = exactShare.toDecimalPlaces(minorUnits, Decimal.ROUND_FLOOR);
    return { userId, floor, remainder: exactShare.minus(floor) };
  });
  shares.sort(
    (left, right) =>
      right.remainder.comparedTo(left.remainder) || compareStrings(left.userId, right.userId),
  );
  const leftoverCount = sumDecimals(shares.map(share => share.remainder))
    .dividedBy(minorUnit)
    .round()
    .toNumber();
  return new Map(
    shares.map(({ userId, floor }, index) => [
      userId,
      roundAmount(index < leftoverCount ? floor.plus(minorUnit) : floor, currency),
    ]),
  );
}
