import fc from 'fast-check';
import { addDaysToDate } from './dates';
import { FREQUENCIES } from './records/bill';
import { getOccurrenceDate, type Recurrence } from './recurrence';

function listOccurrences(recurrence: Recurrence, count: number): string[] {
  return Array.from({ length: count }, (_, index) => getOccurrenceDate(recurrence, index));
}

test('a monthly occurrence keeps its day after a short month', () => {
  const dates = listOccurrences(
    { firstDueDate: '2024-01-31', frequency: 'monthly', interval: 1 },
    4,
  );

  expect(dates).toEqual(['2024-01-31', '2024-02-29', '2024-03-31', '2024-04-30']);
});

test('a yearly occurrence on 29 February returns to it in a leap year', () => {
  const dates = listOccurrences(
    { firstDueDate: '2024-02-29', frequency: 'yearly', interval: 2 },
    3,
  );

  expect(dates).toEqual(['2024-02-29', '2026-02-28', '2028-02-29']);
});

test.each([
  ['daily', 10, '2025-01-14'],
  ['weekly', 2, '2025-01-22'],
  ['monthly', 3, '2025-06-25'],
] as const)('the third %s occurrence with interval %i is %s', (frequency, interval, expected) => {
  expect(getOccurrenceDate({ firstDueDate: '2024-12-25', frequency, interval }, 2)).toBe(expected);
});

test('dayOfMonth restores the day of a recurrence that starts on a clamped date', () => {
  const dates = listOccurrences(
    { firstDueDate: '2025-02-28', dayOfMonth: 31, frequency: 'monthly', interval: 1 },
    2,
  );

  expect(dates).toEqual(['2025-02-28', '2025-03-31']);
});

test('occurrences are strictly increasing', () => {
  const recurrences = fc.record({
    firstDueDate: fc.nat(3000).map(dayCount => addDaysToDate('2020-01-01', dayCount)),
    frequency: fc.constantFrom(...FREQUENCIES),
    interval: fc.integer({ min: 1, max: 24 }),
  });

  fc.assert(
    fc.property(recurrences, fc.nat(100), (recurrence, index) => {
      const isIncreasing =
        getOccurrenceDate(recurrence, index) < getOccurrenceDate(recurrence, index + 1);
      expect(isIncreasing).toBe(true);
    }),
    { seed: 1 },
  );
});
