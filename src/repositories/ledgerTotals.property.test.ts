/** Compares the balances from the stored sums with those of the entries, over random histories. */
import fc from 'fast-check';
import { addEntryRows, addPulledLedger, buildEntry } from '../../test/support/ledgers';
import { addRates } from '../../test/support/records';
import { createTestCloud, createTestSession } from '../../test/support/sessions';
import { createDeterministicId } from '../domain/ids';
import { computeBalances } from '../domain/ledgers/balances';
import type { LedgerWithMembers } from '../domain/ledgers/ledger';
import { fromMinorUnits } from '../domain/money';
import { findLedgerOverview } from '../services/ledgerOverview';
import { finalizeLedgerEntries } from '../services/ledgerRates';
import { closeSession, type Session } from '../services/session';
import { ledgerEntryTable } from './ledgerEntryRepository';
import { deleteRecordsById } from './ledgerStreamRepository';
import { loadEntryRates } from './ledgerTotalsRepository';
import { selectRecords } from './recordTable';

const cloud = createTestCloud();
const dateArbitrary = fc.constantFrom('2024-07-08', '2024-07-09', '2024-07-10');

/** Few distinct ids, so that later steps replace and delete earlier entries. THB has no rate. */
const stepArbitrary = fc.record({
  action: fc.constantFrom('save', 'save', 'save', 'delete', 'purge', 'receiveRates', 'finalize'),
  transactionId: fc.nat(5).map(index => createDeterministicId(index)),
  authorId: fc.constantFrom('ben', 'cho'),
  currency: fc.constantFrom('SGD', 'USD', 'JPY', 'THB'),
  minorUnitCount: fc.integer({ min: 1, max: 10 ** 12 }),
  date: dateArbitrary,
  isRefund: fc.boolean(),
  splitWeights: fc.constantFrom<Record<string, string>>(
    { ben: '1', cho: '1', 'test-user': '1' },
    { ben: '2.5', 'test-user': '4' },
    { cho: '1', stranger: '1' },
  ),
  typedValues: fc.constantFrom(
    {},
    { chargedAmount: '86.28', chargedCurrency: 'USD' },
    { manualRate: '1.3', manualRateCurrency: 'SGD' },
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyStep(session: Session, ledger: LedgerWithMembers, step: Step): Promise<void> {
  const { action, minorUnitCount, typedValues, ...fields } = step;
  const amount = fromMinorUnits(minorUnitCount, step.currency);
  const entry = buildEntry(ledger, { ...fields, ...typedValues, amount });
  const day = step.date.slice(8);
  switch (action) {
    case 'receiveRates':
      return addRates(session, step.date, { SGD: `1.4${day}`, USD: '1.0825', JPY: `1${day}.79` });
    case 'finalize':
      return finalizeLedgerEntries(session);
    case 'purge':
      return session.database.transact(writer =>
        deleteRecordsById(writer, entry, [entry.transactionId]),
      );
    default:
      return addEntryRows(session, [entry], { deleted: action === 'delete' });
  }
}

async function computeFromEntries({ database }: Session, ledger: LedgerWithMembers) {
  const entries = await selectRecords(database, ledgerEntryTable, 'WHERE deleted = 0');
  const findRate = await loadEntryRates(database, entries, ledger);
  return computeBalances(ledger, { entries, settlements: [] }, findRate);
}

test('the balances of a ledger equal those of its separate entries after every step', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async steps => {
      const session = await createTestSession({ cloud });
      const ledger = await addPulledLedger(session, ['ben', 'cho']);
      for (const step of steps) {
        await applyStep(session, ledger, step);
        const overview = await findLedgerOverview(session.database, ledger.id);
        expect(overview?.balances).toEqual(await computeFromEntries(session, ledger));
      }
      await closeSession(session);
    }),
    { seed: 4, numRuns: 30 },
  ));
