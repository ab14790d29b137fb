import { convertAmount } from './money';
import { convertMoney, createRateLookup } from './rates';
import { fillDailyRates } from './rateSeries';

const LATER_MS = Date.parse('2025-01-01T00:00Z');

/** ECB reference rates. There are none for Good Friday, 03-29, and Easter Monday, 04-01. */
const OBSERVATIONS = [
  { currency: 'USD', date: '2024-01-02', rate: '1.0956' },
  { currency: 'SGD', date: '2024-01-02', rate: '1.4533' },
  { currency: 'USD', date: '2024-01-05', rate: '1.0921' },
  { currency: 'USD', date: '2024-03-28', rate: '1.0811' },
  { currency: 'SGD', date: '2024-03-28', rate: '1.4587' },
  { currency: 'USD', date: '2024-04-02', rate: '1.0749' },
  { currency: 'SGD', date: '2024-04-02', rate: '1.4535' },
];

function getRatesOn(date: string, nowMs = LATER_MS, observations = OBSERVATIONS) {
  return fillDailyRates(observations, { startDate: date, endDate: date }, nowMs);
}

function getUsdRate(...parameters: Parameters<typeof getRatesOn>) {
  return getRatesOn(...parameters).find(rate => rate.currency === 'USD');
}

function convertUsd100(date: string, toCurrency = 'SGD') {
  const findRate = createRateLookup(getRatesOn(date), []);
  return convertMoney({ amount: '100.00', currency: 'USD' }, toCurrency, date, findRate);
}

describe('conversion', () => {
  test('USD 100 on 2024-01-02 is SGD 132.65', () => {
    expect(convertUsd100('2024-01-02')).toMatchObject({ amount: '132.65', isFinal: true });
  });

  test('USD 100 on the holiday 2024-04-01 is SGD 134.93 at the rate of 2024-03-28', () => {
    expect(convertUsd100('2024-04-01')).toMatchObject({
      amount: '134.93',
      rateDate: '2024-03-28',
      isFinal: true,
    });
  });

  test('a conversion to EUR reports the rate date of the other currency', () => {
    expect(convertUsd100('2024-04-01', 'EUR')).toMatchObject({
      amount: '92.50',
      rateDate: '2024-03-28',
    });
  });

  test('a currency without any rate is not converted', () => {
    expect(convertUsd100('2024-01-02', 'JPY')).toBeNull();
  });

  test.each([
    ['0.25', '0.12'],
    ['0.75', '0.38'],
  ])('half of %s rounds half-even to %s', (amount, expectedAmount) => {
    expect(convertAmount({ amount, fromRate: '2', toRate: '1', toCurrency: 'USD' })).toBe(
      expectedAmount,
    );
  });

  test('the intermediate EUR amount is not rounded', () => {
    const conversion = { amount: '0.01', fromRate: '3', toRate: '27000', toCurrency: 'VND' };

    expect(convertAmount(conversion)).toBe('90');
  });
});

describe('the rate of a date', () => {
  test('is final as soon as the date has an observation', () => {
    expect(getUsdRate('2024-01-02', Date.parse('2024-01-02T16:00Z'))?.isFinal).toBe(true);
  });

  test.each(['2024-01-06', '2024-01-07'])(
    "is Friday's, and final, on the weekend date %s",
    date => {
      expect(getUsdRate(date, Date.parse(date))).toMatchObject({
        rate: '1.0921',
        rateDate: '2024-01-05',
        isFinal: true,
      });
    },
  );

  test('ignores an observation on a weekend', () => {
    const observations = [...OBSERVATIONS, { currency: 'USD', date: '2024-01-06', rate: '9' }];

    expect(getUsdRate('2024-01-08', LATER_MS, observations)?.rateDate).toBe('2024-01-05');
  });

  test.each([
    ['2024-04-04T00:00:00Z', false],
    ['2024-04-04T00:00:01Z', true],
  ])('without an observation on 2024-04-01, at %s has isFinal %s', (instant, isFinal) => {
    expect(getUsdRate('2024-04-01', Date.parse(instant))?.isFinal).toBe(isFinal);
  });

  test('is missing more than 14 days after the last observation', () => {
    expect(getUsdRate('2024-01-19')).toBeDefined();
    expect(getUsdRate('2024-01-20')).toBeUndefined();
  });
});
