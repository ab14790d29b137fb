import { biometrics } from './biometrics';

const mockSensor = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
jest.mock('react-native-biometrics', () => jest.fn(() => mockSensor));

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

beforeEach(() => mockSensor.isSensorAvailable.mockResolvedValue({ available: true }));

test('a dismissed prompt is cancelled', async () => {
  mockSensor.simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

  expect(await biometrics.authenticate(PROMPT)).toBe('cancelled');
});

test('a lockout is a failure', async () => {
  mockSensor.simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate(PROMPT)).toBe('failed');
});

test('a device without enrolled biometrics or a passcode is unavailable', async () => {
  mockSensor.isSensorAvailable.mockResolvedValue({
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  });

  expect(await biometrics.authenticate(PROMPT)).toBe('unavailable');
});

test('a busy sensor is a failure', async () => {
  mockSensor.isSensorAvailable.mockResolvedValue({
    available: false,
    error: 'BIOMETRIC_ERROR_HW_UNAVAILABLE',
  });

  expect(await biometrics.authenticate(PROMPT)).toBe('failed');
});
