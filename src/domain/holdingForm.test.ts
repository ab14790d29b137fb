import {
  createHoldingFormSchema,
  createTradeFormSchema,
  type HoldingFormValues,
} from './holdingForm';

const HOLDING = { quantity: '20', avgCost: '50', manualPrice: null, currency: 'USD' };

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
