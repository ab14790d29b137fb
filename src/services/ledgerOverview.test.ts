import { addEntryRows, addPulledLedger, buildEntry, getNets } from '../../test/support/ledgers';
import { createTestSession } from '../../test/support/sessions';

test('entries of another member that sum to more than 2^63 minor units give exact balances', async () => {
  const session = await createTestSession();
  const ledger = await addPulledLedger(session, ['member']);
  const fields = { authorId: 'member', amount: '9999999999999.98' };

  await addEntryRows(
    session,
    Array.from({ length: 10_000 }, () => buildEntry(ledger, fields)),
  );

  expect((await getNets(session, ledger.id))?.member).toBe('49999999999999900.00');
});
