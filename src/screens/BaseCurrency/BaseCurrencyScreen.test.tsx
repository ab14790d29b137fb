import { act, screen } from '@testing-library/react-native';
import { addRates, addTransaction } from '../../../test/support/records';
import {
  fillField,
  openFromMore,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';

/** Selects `currency` for a user with one expense of SGD 1,000, which is EUR 684.70. */
async function selectBaseCurrency(currency: string) {
  const session = await createTestSession({ baseCurrency: 'SGD', today: '2024-07-10' });
  await addRates(session, '2024-07-10', { SGD: '1.4605' });
  await addTransaction(session, { amount: '1000.00' });
  await renderApp(session);
  await openFromMore('Settings');
  await pressButton(/^Base currency/);
  await pressButton(/^Show totals in/);
  await fillField('Search', currency);
  await selectOption(new RegExp(`^${currency}`));
  return session;
}

test('the Dashboard shows the previewed total after the change', async () => {
  await selectBaseCurrency('EUR');
  await screen.findByText('EUR 684.70');

  await pressButton('Change to EUR');
  await screen.findByText('Your totals are now in EUR.');
  await openTab('Dashboard');

  expect(await screen.findByLabelText('Expenses, 684.70')).toBeOnTheScreen();
});

test('the picker finds a currency by its name in the app’s language', async () => {
  const session = await selectBaseCurrency('EUR');
  await pressButton(/^Show totals in/);
  const { locale } = session.platform.device;
  act(() => locale.setValue({ ...locale.getValue(), languageTags: ['de-DE'] }));

  await fillField('Suchen', 'schweizer');

  expect(await screen.findByRole('radio', { name: 'CHF, Schweizer Franken' })).toBeOnTheScreen();
});

test('the preview warns when the new currency has no cached rate', async () => {
  await selectBaseCurrency('JPY');

  expect(await screen.findByText(/no exchange rate from SGD to JPY/)).toBeOnTheScreen();
});

test('the Dashboard shows the progress of an unfinished conversion', async () => {
  const session = await selectBaseCurrency('EUR');
  session.platform.databaseFiles.failStatements(/FROM json_each\(\?\) AS changed/);

  await pressButton('Change to EUR');
  await openTab('Dashboard');

  expect(await screen.findByRole('progressbar', { name: 'Converting to EUR' })).toBeOnTheScreen();
});
