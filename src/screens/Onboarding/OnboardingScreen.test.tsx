import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  fillField,
  findButton,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { createSyncedPhones } from '../../../test/support/syncPhones';
import { listAccounts } from '../../repositories/accountRepository';

async function openOnboarding() {
  const session = await createTestSession({ baseCurrency: null });
  await renderApp(session);
  await pressButton('Continue without waiting');
  return session;
}

async function finishOnboarding() {
  await pressButton('Start using Crossrate');
  await screen.findByLabelText('Dashboard');
}

test('the suggested base currency is that of the region', async () => {
  await openOnboarding();

  expect(await findButton(/Base currency, SGD/)).toBeOnTheScreen();
});

test('skipping the first account creates a Cash account in the base currency', async () => {
  const session = await openOnboarding();

  await pressButton(/Base currency/);
  await fillField('Search', 'yen');
  await selectOption(/^JPY/);
  await pressButton('Continue');
  await pressButton('Skip for now');
  await finishOnboarding();

  expect(await listAccounts(session.database)).toMatchObject([
    { name: 'Cash', currency: 'JPY', openingBalance: '0' },
  ]);
});

test('the amount owed on a first credit card is a negative opening balance', async () => {
  const session = await openOnboarding();

  await pressButton('Continue');
  await fillField('Account name', 'Travel card');
  await selectOption('Credit card');
  await fillField('Amount owed', '800');
  await pressButton('Continue');
  await finishOnboarding();

  expect(await listAccounts(session.database)).toMatchObject([{ openingBalance: '-800.00' }]);
});

test('a screen reader announces the error of a field', async () => {
  await openOnboarding();
  await pressButton('Continue');

  await fillField('Account name', '');
  await pressButton('Continue');

  const alert = await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(alert.props.children);
});

test('a second phone skips Onboarding once it has pulled the profile', async () => {
  const { phoneB } = await createSyncedPhones();
  phoneB.platform.isOnline.setValue(false);

  await renderApp(phoneB);

  expect(await screen.findByLabelText('Dashboard')).toBeOnTheScreen();
});
