import { screen, waitFor } from '@testing-library/react-native';
import {
  addEntryRows,
  addPulledLedger,
  addSharedExpense,
  buildEntry,
  getNets,
} from '../../../test/support/ledgers';
import { addTransaction } from '../../../test/support/records';
import {
  fillField,
  findButton,
  openFromMore,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { storeLedgerNotice } from '../../repositories/ledgerRepository';

/** The user paid 90 and the member paid 30, both split equally. */
async function createFixture() {
  const session = await createTestSession();
  const ledger = await addPulledLedger(session, ['member']);
  await addSharedExpense(session, ledger.id, { amount: '90.00', merchant: 'Weekly shop' });
  await addEntryRows(session, [
    buildEntry(ledger, { authorId: 'member', amount: '30.00', merchant: 'Train tickets' }),
  ]);
  return { session, ledger };
}

async function openLedger() {
  const fixture = await createFixture();
  await renderApp(fixture.session);
  await openFromMore('Ledgers');
  await pressButton(/^Home, 2 members/);
  return fixture;
}

async function openPaymentForm() {
  await openLedger();
  await pressButton('Settle up');
  await pressButton(/^Member pays you.*30\.00/);
}

test('a ledger created offline opens at once', async () => {
  await renderApp(await createTestSession());
  await openFromMore('Ledgers');

  await pressButton('Create a ledger');
  await fillField('Ledger name', 'Flat');
  await fillField('Your name', 'Owner');
  await pressButton('Create ledger');

  expect(await screen.findByRole('heading', { name: 'Flat' })).toBeOnTheScreen();
});

test('joining offline says that it needs a connection', async () => {
  await renderApp(await createTestSession());
  await openFromMore('Ledgers');

  await pressButton('Join with a code');

  expect(await screen.findByText('Joining a ledger needs a connection.')).toBeOnTheScreen();
});

test('a refused ledger says why and offers Plus', async () => {
  const session = await createTestSession();
  const notice = { ledgerId: 'refused', ledgerName: 'Trip', reason: 'plusRequired' } as const;
  await session.database.transact(writer => storeLedgerNotice(writer, notice));
  await renderApp(session);
  await openFromMore('Ledgers');
  await screen.findByText('“Trip” needs Crossrate Plus');

  await pressButton('See Crossrate Plus');

  expect(await findButton(/Restore/)).toBeOnTheScreen();
});

test('a second owned ledger opens the paywall without Plus', async () => {
  await renderApp((await createFixture()).session);
  await openFromMore('Ledgers');
  await screen.findByText('Home');

  await pressButton('New ledger');

  expect(await findButton(/Restore/)).toBeOnTheScreen();
});

test('the entry of another member opens read-only', async () => {
  await openLedger();

  await pressButton(/^Train tickets, Member · added/);

  expect(await screen.findByText('Only Member can change this entry.')).toBeOnTheScreen();
});

test('the invite code goes to the share sheet', async () => {
  const { session } = await openLedger();

  await pressButton('Invite someone');
  await pressButton('Share code');

  await screen.findByText('ABCD 2345');
  expect(session.platform.fileSharer.sharedTexts).toEqual([expect.stringContaining('ABCD 2345')]);
});

test('a partial payment leaves the rest as a suggestion', async () => {
  await openPaymentForm();

  await fillField('Amount', '12.5');
  await pressButton('Record payment');

  expect(await findButton(/^Member pays you.*17\.50/)).toBeOnTheScreen();
});

test('a payment above what is owed gets a field error', async () => {
  await openPaymentForm();

  await fillField('Amount', '30.01');
  await pressButton('Record payment');

  expect(await screen.findByText('That is more than is owed.')).toBeOnTheScreen();
});

test('undoing a full payment brings the suggestion back', async () => {
  await openPaymentForm();
  await pressButton('Record payment');
  await screen.findByText('Everyone is settled up');

  await pressButton('Undo');

  expect(await findButton(/^Member pays you.*30\.00/)).toBeOnTheScreen();
});

test('a recorded payment can be posted to an account later', async () => {
  await openPaymentForm();
  await pressButton('Record payment');

  await pressButton(/^Member paid you/);
  await pressButton(/^Post to an account/);
  await selectOption(/^Cash/);

  expect(await screen.findByText(/posted to an account/)).toBeOnTheScreen();
});

test('an uneven split from the editor changes the balance by the typed amount', async () => {
  const { session, ledger } = await openLedger();
  await pressButton('Add expense');
  await pressButton('9');

  await pressButton('Ledger, Home · 2 people');
  await selectOption('By amounts');
  await fillField('Part for You', '2');
  await fillField('Part for Member', '7');
  await pressButton('Done');
  await pressButton('Save');

  await screen.findByText('−37.00');
  expect((await getNets(session, ledger.id))?.member).toBe('-37.00');
});

test('the ledger filter hides personal transactions', async () => {
  const { session } = await createFixture();
  await addTransaction(session, { merchant: 'Haircut' });
  await renderApp(session);
  await openTab('Transactions');
  await screen.findByText('Haircut');

  await pressButton('Ledger');
  await selectOption('Home');

  await waitFor(() => expect(screen.queryAllByText('Haircut').length).toBe(0));
  expect(await screen.findByText('Weekly shop')).toBeOnTheScreen();
});
