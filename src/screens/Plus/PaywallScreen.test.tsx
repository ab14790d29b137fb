import { act, screen } from '@testing-library/react-native';
import { openFromMore, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestSession, type TestSession } from '../../../test/support/sessions';
import { REQUEST_TIMEOUT_MS } from '../../domain/limits';
import { ENTITLEMENT_ENTRY } from '../../services/plus';

const AUGUST_10_MS = new Date('2024-08-10T12:00:00').getTime();

async function createSubscribedSession(willRenew: boolean) {
  const session = await createTestSession({ today: '2024-07-10' });
  const entitlement = { active: true, expiresAt: AUGUST_10_MS, willRenew, verifiedAt: 0 };
  await session.storage.write(ENTITLEMENT_ENTRY, entitlement);
  return session;
}

async function openPaywall(session: TestSession) {
  await renderApp(session);
  await openFromMore('Settings');
  await pressButton(/^Subscription/);
}

test('a cached entitlement holds offline', async () => {
  await openPaywall(await createSubscribedSession(true));

  expect(await screen.findByText('You have Plus')).toBeOnTheScreen();
});

test('a cached entitlement ends offline at its expiry', async () => {
  const session = await createSubscribedSession(true);
  session.platform.clock.setTime(AUGUST_10_MS);

  await renderApp(session);
  await openFromMore('Settings');

  expect(await screen.findByText('Plus has ended')).toBeOnTheScreen();
});

test('Settings shows the last day of a cancelled subscription', async () => {
  await renderApp(await createSubscribedSession(false));
  await openFromMore('Settings');

  expect(await screen.findByText('Plus ends on 10 Aug 2024')).toBeOnTheScreen();
});

test('Purchase is disabled offline', async () => {
  await openPaywall(await createTestSession());

  expect(await screen.findByText(/Connect to buy or restore Plus/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
});

test('a store that does not respond times out, and Retry loads the price', async () => {
  const session = await createTestSession();
  const { billing, clock, isOnline } = session.platform;
  isOnline.setValue(true);
  billing.behavior.setValue('hang');
  await openPaywall(session);
  await screen.findByText('Getting the price…');

  await act(async () => clock.advanceTime(REQUEST_TIMEOUT_MS));
  await screen.findByText(/took too long/);
  billing.behavior.setValue('succeed');
  await pressButton('Retry');

  expect(await screen.findByText('$3.99 a month')).toBeOnTheScreen();
});
