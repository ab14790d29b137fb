import DecimalJs from 'decimal.js';

/**
 * The source of every decimal.js constructor in the project. 50 significant digits keep the
 * product of an amount and a rate exact, and `toString` never uses exponent notation.
 */
export const Decimal = DecimalJs.clone({
  precision: 50,
  rounding: DecimalJs.ROUND_HALF_EVEN,
  toExpNeg: -60,
  toExpPos: 60,
});

export type Decimal = DecimalJs;
export type DecimalValue = DecimalJs | string | number;

/** Unlike `Decimal.sum`, accepts an empty list and one of any length. */
export function sumDecimals(values: readonly DecimalValue[]): Decimal {
  return values.reduce<Decimal>((sum, value) => sum.plus(value), new Decimal(0));
}
