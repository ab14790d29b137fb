import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { mockBackButton } from '../../../test/support/backButton';
import { openFromMore, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { LOCK_ENABLED_SETTING } from '../../services/deviceSettings';

const CONTENT = 'Add your first transaction.';
const MINUTE_MS = 60_000;

async function startLockedApp(result) {
  const session = await createTestSession();
  await session.storage.write(LOCK_ENABLED_SETTING, true);
  const authenticate = jest
    .spyOn(session.platform.biometrics, 'authenticate')
    .mockResolvedValue(result);
  await renderApp(session);
  await waitFor(() => expect(authenticate).toHaveBeenCalled());
  return { platform: session.platform, authenticate };
}

/** Unlocks at start, and makes every later prompt end without unlocking. */
async function startUnlockedApp() {
  const { platform, authenticate } = await startLockedApp('succeeded');
  await screen.findByText(CONTENT);
  authenticate.mockResolvedValue('cancelled');
  return platform;
}

async function returnFromBackground(platform, elapsedMs) {
  await act(async () => platform.appStatus.setValue('background'));
  platform.clock.setTime(platform.clock.getTime() + elapsedMs);
  await act(async () => platform.appStatus.setValue('active'));
}

test('no content is mounted before the first unlock', async () => {
  await startLockedApp('cancelled');

  await screen.findByRole('button', { name: 'Unlock', disabled: false });

  expect(screen.queryByLabelText('Dashboard', { includeHiddenElements: true })).toBeNull();
});

test('Unlock prompts again after a failure', async () => {
  const { authenticate } = await startLockedApp('failed');
  await screen.findByText(/That did not work/);
  authenticate.mockResolvedValue('succeeded');

  await pressButton('Unlock');

  expect(await screen.findByText(CONTENT)).toBeOnTheScreen();
});

test('a device without biometrics or a passcode is not locked out', async () => {
  await startLockedApp('unavailable');

  expect(await screen.findByText(CONTENT)).toBeOnTheScreen();
});

test('the app stays unlocked after less than 5 minutes in the background', async () => {
  const platform = await startUnlockedApp();

  await returnFromBackground(platform, 5 * MINUTE_MS - 1);

  expect(screen.getByText(CONTENT)).toBeOnTheScreen();
});

test.each([
  ['after 5 minutes in the background', 5 * MINUTE_MS],
  ['when the clock was set back in the background', -MINUTE_MS],
])('the app locks %s', async (_, elapsedMs) => {
  const platform = await startUnlockedApp();

  await returnFromBackground(platform, elapsedMs);

  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  expect(screen.queryByText(CONTENT)).toBeNull();
});

test('the back button leaves a locked app', async () => {
  const pressBackButton = mockBackButton();
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const platform = await startUnlockedApp();
  await openFromMore('Settings');
  await returnFromBackground(platform, 5 * MINUTE_MS);

  await pressBackButton();

  expect(exitApp).toHaveBeenCalled();
});

test('the content is covered in the app switcher', async () => {
  const platform = await startUnlockedApp();

  await act(async () => platform.appStatus.setValue('inactive'));

  expect(screen.queryByText(CONTENT)).toBeNull();
});

test('the lock cannot be turned on where nothing can unlock it', async () => {
  const session = await createTestSession();
  jest.spyOn(session.platform.biometrics, 'authenticate').mockResolvedValue('unavailable');
  await renderApp(session);
  await openFromMore('Settings');

  fireEvent(await screen.findByRole('switch', { name: 'Face ID lock' }), 'valueChange', true);

  await screen.findByText(/Set up a passcode/);
  expect(await session.storage.read(LOCK_ENABLED_SETTING)).toBe(false);
});
