import type { TFunction } from 'i18next';
import { getMinorUnits } from '../../../domain/currencies';
import { DAY_MS } from '../../../domain/dates';
import { Decimal } from '../../../domain/decimal';
import { findExchange } from '../../../domain/exchanges';
import type { Position } from '../../../domain/portfolio';
import { getQuoteStatus } from '../../../domain/quotes';
import type { Formatter } from '../../../i18n/formatter';

const MAX_QUANTITY_DECIMAL_COUNT = 8;
const MAX_PRICE_DECIMAL_COUNT = 4;
const SMALL_PRICE_DIGIT_COUNT = 4;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export interface MarketContext {
  nowMs: number;
  isOnline: boolean;
}

export function getExchangeLabel(t: TFunction, exchange: string): string {
  const exchangeId = findExchange(exchange);
  return exchangeId ? t(`invest.exchanges.${exchangeId}`) : t('invest.otherExchange');
}

export function formatQuantity({ formatAmount }: Formatter, quantity: string): string {
  return formatAmount(new Decimal(quantity).toDecimalPlaces(MAX_QUANTITY_DECIMAL_COUNT).toString());
}

/** Shortens `price` for display, and pads it to the minor units of `currency`. */
export function formatPrice({ formatAmount }: Formatter, price: string, currency: string): string {
  const exactPrice = new Decimal(price);
  const shortPrice = exactPrice.lessThan(1)
    ? exactPrice.toSignificantDigits(SMALL_PRICE_DIGIT_COUNT)
    : exactPrice.toDecimalPlaces(MAX_PRICE_DECIMAL_COUNT);
  return formatAmount(
    shortPrice.toFixed(Math.max(getMinorUnits(currency), shortPrice.decimalPlaces())),
  );
}

export function formatPriceWithCurrency(
  formatter: Formatter,
  price: string,
  currency: string,
): string {
  return `${currency}\u00a0${formatPrice(formatter, price, currency)}`;
}

function getAgeLabel(t: TFunction, ageMs: number): string {
  if (ageMs >= DAY_MS) {
    return t('invest.status.days', { count: Math.floor(ageMs / DAY_MS) });
  }
  if (ageMs >= HOUR_MS) {
    return t('invest.status.hours', { count: Math.floor(ageMs / HOUR_MS) });
  }
  return t('invest.status.minutes', { count: Math.max(1, Math.floor(ageMs / MINUTE_MS)) });
}

/** Returns null for a live price, which needs no label. */
export function getPriceStatusLabel(
  t: TFunction,
  position: Position,
  { nowMs, isOnline }: MarketContext,
): string | null {
  if (position.priceSource !== 'quote') {
    return t(`invest.status.${position.priceSource}`);
  }
  if (!isOnline || position.quoteError !== null) {
    return getAgeLabel(t, nowMs - position.quote.quotedAt);
  }
  const status = getQuoteStatus(position.quote, nowMs);
  return status === 'live' ? null : t(`invest.status.${status}`);
}
