/** Pairs the items of two lists whose dates are at most a booking delay apart. */
import { groupItems } from '../collections';
import { DAY_MS } from '../dates';
import { compareStrings } from '../text';

/** A bank books a payment up to three business days after it is made, which can span a weekend. */
export const MAX_BOOKING_DELAY_DAY_COUNT = 5;

/** Only items with the same `key` can be paired. */
export interface Candidate<Item> {
  item: Item;
  key: string;
  date: string;
}

/** `Date.parse` reads a date without a time as UTC, where all days have the same length. */
function getDayIndex(date: string): number {
  return Date.parse(date) / DAY_MS;
}

function sortByDate<Item>(candidates: readonly Candidate<Item>[]): Candidate<Item>[] {
  return [...candidates].sort((left, right) => compareStrings(left.date, right.date));
}

/** Uses each item at most once, and pairs the closest dates first. */
export function pairByClosestDate<Left, Right>(
  lefts: readonly Candidate<Left>[],
  rights: readonly Candidate<Right>[],
  canPair: (left: Left, right: Right) => boolean = () => true,
): [Left, Right][] {
  const leftKeys = new Set(lefts.map(({ key }) => key));
  const rightKeys = new Set(rights.map(({ key }) => key));
  const rightsBySlot = groupItems(
    rights.filter(({ key }) => leftKeys.has(key)),
    ({ key, date }) => `${key}/${getDayIndex(date)}`,
  );
  const unpairedLefts = new Set(
    lefts
      .filter(({ key }) => rightKeys.has(key))
      .map(left => ({ ...left, dayIndex: getDayIndex(left.date) })),
  );

  function takeRight(left: Left, slot: string): Candidate<Right> | undefined {
    const slotRights = rightsBySlot.get(slot) ?? [];
    const rightIndex = slotRights.findIndex(right => canPair(left, right.item));
    return rightIndex === -1 ? undefined : slotRights.splice(rightIndex, 1)[0];
  }

  const pairs: [Left, Right][] = [];
  for (let dayCount = 0; dayCount <= MAX_BOOKING_DELAY_DAY_COUNT; dayCount++) {
    for (const left of unpairedLefts) {
      const right =
        takeRight(left.item, `${left.key}/${left.dayIndex - dayCount}`) ??
        takeRight(left.item, `${left.key}/${left.dayIndex + dayCount}`);
      if (right) {
        pairs.push([left.item, right.item]);
        unpairedLefts.delete(left);
      }
    }
  }
  return pairs;
}

/**
 * Gives each of `payments`, oldest first, the earliest of `bookings` that is not before it. All
 * candidates must have the same `key`.
 */
export function pairInDateOrder<Booking, Payment>(
  bookings: readonly Candidate<Booking>[],
  payments: readonly Candidate<Payment>[],
): [Booking, Payment][] {
  const sortedBookings = sortByDate(bookings);
  const pairs: [Booking, Payment][] = [];
  let bookingIndex = 0;
  for (const payment of sortByDate(payments)) {
    let booking = sortedBookings[bookingIndex];
    while (booking && booking.date < payment.date) {
      booking = sortedBookings[++bookingIndex];
    }
    if (!booking) {
      break;
    }
    if (getDayIndex(booking.date) - getDayIndex(payment.date) <= MAX_BOOKING_DELAY_DAY_COUNT) {
      pairs.push([booking.item, payment.item]);
      bookingIndex++;
    }
  }
  return pairs;
}
