import fc from 'fast-check';
import { CURRENCIES } from './currencies';
import { addDaysToDate } from './dates';
import { fxRatesContract, listRateKeys, planRateRequests } from './rateRequests';

test('ten years of three currencies take ten requests', () => {
  const dates = Array.from({ length: 3652 }, (_, index) => addDaysToDate('2015-01-01', index));

  expect(planRateRequests(listRateKeys(['USD', 'SGD', 'JPY'], dates))).toHaveLength(10);
});

test("a date before the provider's history is not requested", () => {
  expect(planRateRequests([{ currency: 'USD', date: '1900-01-01' }])).toEqual([]);
});

test('every key is covered by a request that the server accepts', () => {
  const keyArbitrary = fc.record({
    currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
    date: fc.nat(1500).map(dayCount => addDaysToDate('2020-01-01', dayCount)),
  });
  const property = fc.property(fc.array(keyArbitrary, { size: 'medium' }), keys => {
    const requests = planRateRequests(keys).map(request =>
      fxRatesContract.requestSchema.parse(request),
    );
    const uncoveredKeys = keys.filter(
      ({ currency, date }) =>
        !requests.some(
          ({ currencies, startDate, endDate }) =>
            currencies.includes(currency) && startDate <= date && date <= endDate,
        ),
    );
    expect(uncoveredKeys).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
