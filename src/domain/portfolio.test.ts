import { computeGainPercentage, computeHoldingMetrics } from './portfolio';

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
