import { JANUARY_RATES, USD_100_IN_JANUARY } from '../../test/support/conversions';
import { addEntryRows, addPulledLedger, buildEntry } from '../../test/support/ledgers';
import { addRates } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { waitUntil } from '../../test/support/waitUntil';
import { listEntryTotals } from '../repositories/ledgerTotalsRepository';
import { CONVERSION_CHUNK_ROW_COUNT } from './conversion';
import { finalizeLedgerEntries, startEntryFinalization } from './ledgerRates';

async function addPendingEntries(entryCount: number) {
  const session = await createTestSession();
  const ledger = await addPulledLedger(session, ['ben']);
  await addEntryRows(
    session,
    Array.from({ length: entryCount }, () => buildEntry(ledger, USD_100_IN_JANUARY)),
  );
  return { session, listTotals: () => listEntryTotals(session.database, ledger) };
}

test('more entries than one chunk become one sum when their final rate arrives', async () => {
  const entryCount = 2 * CONVERSION_CHUNK_ROW_COUNT;
  const { session, listTotals } = await addPendingEntries(entryCount);
  const stopFinalization = startEntryFinalization(session);

  await addRates(session, USD_100_IN_JANUARY.date, JANUARY_RATES);

  await waitUntil(async () =>
    expect(await listTotals()).toMatchObject([
      { amount: (132.65 * entryCount).toFixed(2), currency: 'SGD' },
    ]),
  ).finally(stopFinalization);
});

test('an entry whose rate can still change is not summed', async () => {
  const { session, listTotals } = await addPendingEntries(1);
  await addRates(session, USD_100_IN_JANUARY.date, JANUARY_RATES, { isFinal: false });

  await finalizeLedgerEntries(session);

  expect(await listTotals()).toMatchObject([USD_100_IN_JANUARY]);
});
