import { createBilling } from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('./specs/NativeBilling', () => ({
  getPurchaseTokens: jest.fn(),
  purchase: jest.fn(),
  onPurchaseUpdated: jest.fn(),
}));

const nativeBilling = jest.mocked(NativeBilling);
const billing = createBilling();

test('a completed purchase has its store and token', async () => {
  nativeBilling.purchase.mockResolvedValue({ status: 'purchased', token: 'new' });

  expect(await billing.purchase('plus', 'account')).toEqual({
    status: 'purchased',
    purchase: { store: 'playStore', token: 'new' },
  });
});

test.each(['cancelled', 'pending'])('a %s purchase is not an error', async status => {
  nativeBilling.purchase.mockResolvedValue({ status });

  expect(await billing.purchase('plus', 'account')).toEqual({ status });
});

test('buying an owned subscription returns the existing purchase', async () => {
  nativeBilling.purchase.mockResolvedValue({ status: 'alreadyOwned' });
  nativeBilling.getPurchaseTokens.mockResolvedValue(['old']);

  expect(await billing.purchase('plus', 'account')).toMatchObject({ purchase: { token: 'old' } });
});

test('an owned subscription that is not paid yet is pending', async () => {
  nativeBilling.purchase.mockResolvedValue({ status: 'alreadyOwned' });
  nativeBilling.getPurchaseTokens.mockResolvedValue([]);

  expect(await billing.purchase('plus', 'account')).toEqual({ status: 'pending' });
});

test('a native failure has the code storeUnavailable', async () => {
  nativeBilling.purchase.mockRejectedValue(new Error('responseCode 2'));

  await expect(billing.purchase('plus', 'account')).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});

test('a native update reaches the onChange listener', () => {
  const listener = jest.fn();
  billing.onChange(listener);

  nativeBilling.onPurchaseUpdated.mock.calls[0][0]('renewed');

  expect(listener).toHaveBeenCalledWith({ store: 'playStore', token: 'renewed' });
});
