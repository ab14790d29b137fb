import { Decimal } from './decimal';
import type { FieldErrorCode } from './formInputs';
import { isWithinAmountLimit, roundAmount } from './money';
import { MAX_DECIMAL_LENGTH } from './records/fields';
import type { HoldingFields } from './records/holding';

export type Trade =
  | { kind: 'buy'; quantity: string; price: string }
  | { kind: 'sell'; quantity: string }
  | { kind: 'split'; newShareCount: string; oldShareCount: string };

export type HoldingFigures = Pick<
  HoldingFields,
  'quantity' | 'avgCost' | 'manualPrice' | 'currency'
>;

/** A quotient that does not terminate keeps this many digits, far more than any minor unit. */
const QUOTIENT_DIGIT_COUNT = 18;

function divideDecimals(dividend: Decimal, divisor: Decimal | string): string {
  return dividend.dividedBy(divisor).toSignificantDigits(QUOTIENT_DIGIT_COUNT).toString();
}

/** The result can be invalid; see `findFiguresError`. */
export function applyTrade<Figures extends HoldingFigures>(
  holding: Figures,
  trade: Trade,
): Figures {
  const quantity = new Decimal(holding.quantity);
  switch (trade.kind) {
    case 'buy': {
      const newQuantity = quantity.plus(trade.quantity);
      const cost = quantity
        .times(holding.avgCost)
        .plus(new Decimal(trade.quantity).times(trade.price));
      return {
        ...holding,
        quantity: newQuantity.toString(),
        avgCost: divideDecimals(cost, newQuantity),
      };
    }
    case 'sell':
      return { ...holding, quantity: quantity.minus(trade.quantity).toString() };
    case 'split': {
      const { newShareCount, oldShareCount } = trade;
      const splitPrice = (price: string) =>
        divideDecimals(new Decimal(price).times(oldShareCount), newShareCount);
      return {
        ...holding,
        quantity: divideDecimals(quantity.times(newShareCount), oldShareCount),
        avgCost: splitPrice(holding.avgCost),
        manualPrice: holding.manualPrice && splitPrice(holding.manualPrice),
      };
    }
  }
}

/** Returns null when `figures` can be stored. */
export function findFiguresError(figures: HoldingFigures): FieldErrorCode | null {
  const { avgCost, manualPrice, currency } = figures;
  const quantity = new Decimal(figures.quantity);
  if (quantity.lessThan(0)) {
    return 'exceedsQuantity';
  }
  const prices = manualPrice === null ? [avgCost] : [avgCost, manualPrice];
  const isWithinLimits =
    [figures.quantity, ...prices].every(value => value.length <= MAX_DECIMAL_LENGTH) &&
    prices.every(price => isWithinAmountLimit(roundAmount(quantity.times(price), currency)));
  return isWithinLimits ? null : 'tooLarge';
}
