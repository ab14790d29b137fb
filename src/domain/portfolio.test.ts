import {
  createHoldingFormSchema,
  createTradeFormSchema,
  type HoldingFormValues,
} from './holdingForm';
import { computeGainPercentage, computeHoldingMetrics } from './portfolio';
import { getQuoteStatus } from './quotes';
import { applyTrade } from './trades';

const HOLDING = { quantity: '20', avgCost: '50', manualPrice: null, currency: 'USD' };

describe('computeHoldingMetrics', () => {
  test('10 shares at a cost of 100, price 110 and previous close 105', () => {
    const holding = {
      quantity: '10',
      avgCost: '100',
      price: '110',
      prevClose: '105',
      currency: 'USD',
    };

    expect(computeHoldingMetrics(holding)).toEqual({
      value: '1100.00',
      costBasis: '1000.00',
      totalReturn: '100.00',
      dailyProfitLoss: '50.00',
    });
  });

  test('40 shares at a cost of GBP 5.00, price 5.25 and previous close 5.20', () => {
    const holding = {
      quantity: '40',
      avgCost: '5.00',
      price: '5.25',
      prevClose: '5.2',
      currency: 'GBP',
    };

    expect(computeHoldingMetrics(holding)).toMatchObject({
      value: '210.00',
      totalReturn: '10.00',
      dailyProfitLoss: '2.00',
    });
  });

  test('prices are not rounded to minor units before they are multiplied', () => {
    const holding = {
      quantity: '10000',
      avgCost: '0.004',
      price: '0.0045',
      prevClose: '0.0046',
      currency: 'USD',
    };

    expect(computeHoldingMetrics(holding)).toMatchObject({
      value: '45.00',
      totalReturn: '5.00',
      dailyProfitLoss: '-1.00',
    });
  });
});

test('a gain has no percentage when the cost is zero', () => {
  expect(computeGainPercentage('100.00', '100.00')).toBeNull();
});

test.each([
  [true, 15, 'live'],
  [true, 16, 'delayed'],
  [false, 600, 'closed'],
])(
  'a quote with isMarketOpen %s that is %i minutes old is %s',
  (isMarketOpen, minuteCount, status) => {
    const nowMs = minuteCount * 60_000;
    const quote = {
      price: '1',
      prevClose: '1',
      currency: 'USD',
      quotedAt: 0,
      fetchedAt: nowMs,
      isMarketOpen,
    };

    expect(getQuoteStatus(quote, nowMs)).toBe(status);
  },
);

describe('applyTrade', () => {
  test('a purchase updates the average cost without rounding it to minor units', () => {
    expect(applyTrade(HOLDING, { kind: 'buy', quantity: '10', price: '60' })).toMatchObject({
      quantity: '30',
      avgCost: '53.3333333333333333',
    });
  });

  test('a sale changes only the quantity', () => {
    expect(applyTrade(HOLDING, { kind: 'sell', quantity: '0.1' })).toEqual({
      ...HOLDING,
      quantity: '19.9',
    });
  });

  test('20 at 50, split 5 for 1, is 100 at 10', () => {
    expect(
      applyTrade(HOLDING, { kind: 'split', newShareCount: '5', oldShareCount: '1' }),
    ).toMatchObject({ quantity: '100', avgCost: '10' });
  });

  test('a split adjusts the typed price, so the value stays the same', () => {
    const holding = { ...HOLDING, manualPrice: '60' };

    expect(
      applyTrade(holding, { kind: 'split', newShareCount: '1', oldShareCount: '10' }),
    ).toMatchObject({ quantity: '2', manualPrice: '600' });
  });
});

describe('the holding form', () => {
  function parseForm(values: Partial<HoldingFormValues>) {
    return createHoldingFormSchema(',').safeParse({
      symbol: 'AAPL',
      name: '',
      exchange: 'US',
      currency: 'USD',
      accountId: null,
      quantity: '10',
      avgCost: '100',
      manualPrice: '',
      ...values,
    });
  }

  test('normalizes the symbol and accepts a fractional quantity', () => {
    expect(parseForm({ symbol: ' brk.b ', quantity: '0,125' }).data).toMatchObject({
      symbol: 'BRK.B',
      quantity: '0.125',
      manualPrice: null,
    });
  });

  test.each([
    [{ symbol: 'A,B' }, 'symbol', 'invalidSymbol'],
    [{ quantity: '0' }, 'quantity', 'notPositive'],
    [{ quantity: '99999999999999' }, 'quantity', 'tooLarge'],
    [{ avgCost: 'ten' }, 'avgCost', 'invalidNumber'],
    [{ avgCost: '0' }, 'manualPrice', 'required'],
  ])('rejects %j with an error on %s', (values, field, message) => {
    expect(parseForm(values).error?.issues).toMatchObject([{ path: [field], message }]);
  });
});

test.each([
  ['sell', { quantity: '20.5' }, 'quantity', 'exceedsQuantity'],
  ['buy', { quantity: '1' }, 'price', 'required'],
  ['split', { newShareCount: '2', oldShareCount: '0' }, 'oldShareCount', 'notPositive'],
] as const)('the %s form rejects %j with an error on %s', (kind, values, field, message) => {
  const emptyValues = { quantity: '', price: '', newShareCount: '', oldShareCount: '' };

  const result = createTradeFormSchema(kind, HOLDING, '.').safeParse({ ...emptyValues, ...values });

  expect(result.error?.issues).toMatchObject([{ path: [field], message }]);
});
