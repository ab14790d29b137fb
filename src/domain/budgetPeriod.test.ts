import fc from 'fast-check';
import { getBudgetPeriod } from './budgetPeriod';
import { addDaysToDate } from './dates';

test.each([
  ['2025-05-17', 25, '2025-04-25', '2025-05-24'],
  ['2025-05-25', 25, '2025-05-25', '2025-06-24'],
  ['2024-02-10', 1, '2024-02-01', '2024-02-29'],
  ['2025-02-27', 31, '2025-01-31', '2025-02-27'],
  ['2025-02-28', 31, '2025-02-28', '2025-03-30'],
  ['2025-01-03', 15, '2024-12-15', '2025-01-14'],
])('the period of %s with start day %i is %s to %s', (date, startDay, startDate, endDate) => {
  expect(getBudgetPeriod(date, startDay)).toEqual({ startDate, endDate });
});

test('each period starts on the day after the previous one ends', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.integer({ min: 1, max: 31 }), (dayCount, startDay) => {
      const { endDate } = getBudgetPeriod(addDaysToDate('2020-01-01', dayCount), startDay);
      const nextDate = addDaysToDate(endDate, 1);

      expect(getBudgetPeriod(nextDate, startDay).startDate).toBe(nextDate);
    }),
    { seed: 1 },
  );
});
