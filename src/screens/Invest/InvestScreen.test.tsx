import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHolding, addQuote } from '../../../test/support/holdings';
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession, type TestSession } from '../../../test/support/sessions';
import { listAccounts } from '../../repositories/accountRepository';
import { listHoldings } from '../../repositories/holdingRepository';
import * as quoteService from '../../services/quotes';

function createUsdSession() {
  return createTestSession({ baseCurrency: 'USD' });
}

async function openInvest(session: TestSession) {
  await renderApp(session);
  await openTab('Invest');
}

/** Opens the detail of 20 AAPL at a cost of 50. */
async function openHolding() {
  const session = await createUsdSession();
  await addHolding(session, { quantity: '20', avgCost: '50' });
  await openInvest(session);
  await pressButton(/^AAPL/);
  return session;
}

async function enterTokyoHolding() {
  await screen.findByText('Track your investments');
  fireEvent.press(screen.getByText('Add holding'));
  await fillField('Symbol', '7203');
  await pressButton(/^Exchange/);
  await fillField('Search', 'tokyo');
  await selectOption(/^Tokyo/);
  await fillField('Quantity', '2.5');
  await fillField('Average cost', '3000');
}

test('acceptance check 6: 10 shares at 100, priced 110 after 105, show 1,100, +100 and +50', async () => {
  const session = await createUsdSession();
  await addQuote(session, await addHolding(session));

  await openInvest(session);

  expect(
    await findButton(/USD\s1,100.00, 10 × 110.00, Today \+50.00, Return \+100.00/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Cost basis, 1,000.00')).toBeOnTheScreen();
});

test('offline, a price shows the age of its market timestamp', async () => {
  const session = await createUsdSession();
  const quotedAt = session.platform.clock.getTime() - 3 * 3_600_000;
  await addQuote(session, await addHolding(session), { quotedAt });

  await openInvest(session);

  expect(await screen.findByText('United States · 3 hours old')).toBeOnTheScreen();
});

test('a holding entered offline is flagged as valued at cost', async () => {
  const session = await createUsdSession();
  await openInvest(session);

  await enterTokyoHolding();
  await pressButton('Save');

  expect(await findButton(/^7203, Tokyo · at cost, JPY\s7,500/)).toBeOnTheScreen();
});

test('the first holding creates an investment account', async () => {
  const session = await createUsdSession();
  await openInvest(session);

  await enterTokyoHolding();
  await pressButton('Save');
  await screen.findByText('Tokyo · at cost');

  const [holding] = await listHoldings(session.database);
  expect(await listAccounts(session.database)).toContainEqual(
    expect.objectContaining({ id: holding?.accountId, name: 'Investments', kind: 'investment' }),
  );
});

test('a failed save keeps the editor open with its text and an error', async () => {
  const session = await createUsdSession();
  await openInvest(session);
  await enterTokyoHolding();
  session.platform.databaseFiles.failStatements(/INSERT INTO holdings/);

  await pressButton('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2.5');
});

test('a purchase updates the quantity and the average cost', async () => {
  const session = await openHolding();

  await pressButton('Buy');
  await fillField('Quantity', '20');
  await fillField('Price per share', '70');
  await pressButton('Record purchase');
  await screen.findByText('Purchase recorded');

  expect(await listHoldings(session.database)).toMatchObject([{ quantity: '40', avgCost: '60' }]);
});

test('selling all shares removes the holding, and Undo restores it', async () => {
  await openHolding();

  await pressButton('Sell');
  await pressButton('Sell all');
  await pressButton('Record sale');
  await screen.findByText('Track your investments');
  await pressButton('Undo');

  expect(await findButton(/^AAPL.*20 × 50.00/)).toBeOnTheScreen();
});

test('a typed price values a holding that has no quote', async () => {
  await openHolding();

  await pressButton('Type a price');
  await fillField('Your price (optional)', '55.5');
  await pressButton('Save');

  expect(await screen.findByText('Valued at the price you typed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total return, +110.00')).toBeOnTheScreen();
});

test('selecting another listing keeps the currency of an existing cost', async () => {
  const match = { symbol: 'APC', name: 'Apple Inc.', exchange: 'XETR', currency: 'EUR' };
  jest.spyOn(quoteService, 'searchSymbols').mockResolvedValue([match]);
  const session = await openHolding();
  await pressButton('Type a price');
  await act(async () => session.platform.isOnline.setValue(true));

  await fillField('Symbol', 'APC');
  await pressButton(/^APC, Apple/);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Type a price' });

  expect(await listHoldings(session.database)).toMatchObject([{ symbol: 'APC', currency: 'USD' }]);
});

test('deleting a holding returns to Invest and offers Undo', async () => {
  await openHolding();

  await pressButton('Delete holding');
  await screen.findByText('Track your investments');
  await pressButton('Undo');

  expect(await findButton(/^AAPL/)).toBeOnTheScreen();
});
