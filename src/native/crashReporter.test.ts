import Bugsnag from '@bugsnag/react-native';
import { AppError } from '../domain/errors';
import { createCrashReporter } from './crashReporter';
import NativePrivacy from './specs/NativePrivacy';

jest.mock('@bugsnag/react-native', () => {
  const start = jest.fn();
  return { start, notify: jest.fn(), isStarted: () => start.mock.calls.length > 0 };
});
jest.mock('./specs/NativePrivacy', () => ({
  enableCrashReports: jest.fn(async () => {}),
  disableCrashReports: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function createEnabledReporter() {
  const crashReporter = createCrashReporter('key');
  crashReporter.setEnabled(true);
  await new Promise(setImmediate);
  const [[{ onError }]] = jest.mocked(Bugsnag.start).mock.calls;
  return { crashReporter, onError };
}

test('Bugsnag is not used before reports are enabled', () => {
  createCrashReporter('key').reportError(new Error('failure'));

  expect(NativePrivacy.enableCrashReports).not.toHaveBeenCalled();
  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('the JavaScript client starts only after the native client', () => {
  jest.mocked(NativePrivacy.enableCrashReports).mockReturnValueOnce(new Promise(() => {}));

  createCrashReporter('key').setEnabled(true);

  expect(NativePrivacy.enableCrashReports).toHaveBeenCalledWith('key');
  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('an error is reported while reports are enabled', async () => {
  const { crashReporter } = await createEnabledReporter();
  const error = new Error('failure');

  crashReporter.reportError(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

test('a report has the error code in place of the message', async () => {
  const { onError } = await createEnabledReporter();
  const originalError = new AppError('storageFailed', 'Could not store 12.50 at Corner market');
  const event = { originalError, errors: [{ errorMessage: originalError.message }] };

  expect(onError(event)).toBe(true);
  expect(event.errors).toEqual([{ errorMessage: 'storageFailed' }]);
});

test('disabling discards JavaScript and native reports', async () => {
  const { crashReporter, onError } = await createEnabledReporter();

  crashReporter.setEnabled(false);

  expect(onError({ errors: [] })).toBe(false);
  expect(NativePrivacy.disableCrashReports).toHaveBeenCalled();
});
