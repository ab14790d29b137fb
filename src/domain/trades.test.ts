import { applyTrade } from './trades';

const HOLDING = { quantity: '20', avgCost: '50', manualPrice: null, currency: 'USD' };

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
