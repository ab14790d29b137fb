import { computeBudgetPace } from './budgetPace';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

test('the daily allowance counts today and is rounded down', () => {
  const pace = computeBudgetPace({ amount: '1081.40', currency: 'SGD' }, JANUARY, '2027-01-21');

  expect(pace).toMatchObject({ remainingDayCount: 11, dailyAllowance: '98.30' });
});

test('the whole remainder is available on the last day', () => {
  const pace = computeBudgetPace({ amount: '4800', currency: 'JPY' }, JANUARY, '2027-01-31');

  expect(pace).toEqual({ remainingDayCount: 1, dailyAllowance: '4800', elapsedFraction: 1 });
});

test('an overspent budget has no daily allowance', () => {
  const pace = computeBudgetPace({ amount: '-5.00', currency: 'SGD' }, JANUARY, '2027-01-21');

  expect(pace?.dailyAllowance).toBeNull();
});

test('a period that does not contain today has no pace', () => {
  expect(computeBudgetPace({ amount: '5.00', currency: 'SGD' }, JANUARY, '2027-02-01')).toBeNull();
});
