import fc from 'fast-check';
import { buildEntry, buildLedger } from '../../../test/support/ledgers';
import { fromMinorUnits, sumAmounts } from '../money';
import { createRateLookup } from '../rates';
import type { LedgerEntryFields } from '../records/ledgerEntry';
import { suggestTransfers } from '../settleUp';
import { computeBalances, computeClosingAmounts } from './balances';
import { getNextSettlementId, type SettlementRecord } from './settlements';

const SEED = 20240710;
const USER_IDS = ['a', 'b', 'c'];
const ledger = buildLedger(USER_IDS);
const A_AND_B = { a: '1', b: '1' };

/** The ECB's reference rates of 2024-07-10. */
const findRate = createRateLookup(
  Object.entries({ SGD: '1.4605', JPY: '174.79' }).map(([currency, rate]) => ({
    currency,
    rate,
    date: '2024-07-10',
    rateDate: '2024-07-10',
    isFinal: true,
  })),
  [],
);

function buildSettlement(fields: Partial<SettlementRecord> = {}): SettlementRecord {
  return {
    ledgerId: ledger.id,
    authorId: 'b',
    settlementId: getNextSettlementId(ledger.id, { fromUserId: 'b', toUserId: 'a' }, []),
    fromUser: 'b',
    toUser: 'a',
    amount: '30.00',
    currency: 'SGD',
    createdAt: 0,
    deleted: false,
    ...fields,
  };
}

function getBalances(entries: Partial<LedgerEntryFields>[], settlements: SettlementRecord[] = []) {
  const records = { entries: entries.map(fields => buildEntry(ledger, fields)), settlements };
  return computeBalances(ledger, records, findRate);
}

const getNets = (...args: Parameters<typeof getBalances>) => getBalances(...args).netByUserId;

const NINETY_AND_THIRTY = [
  { authorId: 'a', amount: '90.00', splitWeights: A_AND_B },
  { authorId: 'b', amount: '30.00', splitWeights: A_AND_B },
];

describe('entries', () => {
  test('acceptance check 9: A paid 90 and B paid 30, so B pays A 30', () => {
    expect(suggestTransfers(getNets(NINETY_AND_THIRTY))).toEqual([
      { fromUserId: 'b', toUserId: 'a', amount: '30.00' },
    ]);
  });

  test('entries in three currencies convert at their date', () => {
    const nets = getNets([
      { authorId: 'a', amount: '300.00' },
      { authorId: 'b', amount: '90.00', currency: 'EUR' },
      { authorId: 'c', amount: '9000', currency: 'JPY' },
    ]);

    expect(nets).toEqual({ a: '131.12', b: '-37.44', c: '-93.68' });
  });

  test('shares are rounded once, so thirty thirds of 20.00 are 200.00', () => {
    const nets = getNets(Array(30).fill({ amount: '20.00' }));

    expect(nets).toEqual({ a: '400.00', b: '-200.00', c: '-200.00' });
  });

  test('equal remainders give the extra cent to the lowest user id', () => {
    const nets = getNets([{ authorId: 'c', splitWeights: { c: '1', b: '1', a: '1' } }]);

    expect(nets).toEqual({ a: '-3.34', b: '-3.33', c: '6.67' });
  });

  test('the largest remainder takes the extra cent', () => {
    expect(getNets([{ authorId: 'c', splitWeights: { a: '1', b: '2' } }])).toEqual({
      a: '-3.33',
      b: '-6.67',
      c: '10.00',
    });
  });

  test('typed amounts are owed exactly', () => {
    const nets = getNets([{ splitWeights: { a: '1.01', b: '2.49', c: '6.50' } }]);

    expect(nets).toEqual({ a: '8.99', b: '-2.49', c: '-6.50' });
  });

  test('a member who joined later owes nothing for earlier entries', () => {
    expect(getNets(NINETY_AND_THIRTY).c).toBe('0.00');
  });

  test('a refund reduces what its recipient paid and every share', () => {
    const nets = getNets([{ amount: '90.00' }, { amount: '30.00', isRefund: true }]);

    expect(nets).toEqual({ a: '40.00', b: '-20.00', c: '-20.00' });
  });

  test('a charged amount in the currency of the ledger replaces the market rate', () => {
    const entry = {
      amount: '10000',
      currency: 'JPY',
      chargedAmount: '86.28',
      chargedCurrency: 'SGD',
    };

    expect(getBalances([entry]).paidByUserId.a).toBe('86.28');
  });

  test('an entry without a rate is left out and counted', () => {
    expect(getBalances([{ currency: 'USD' }])).toMatchObject({
      netByUserId: { a: '0.00' },
      unconvertedCount: 1,
    });
  });

  test('an entry that converts to more than the amount limit is left out and counted', () => {
    const entry = { currency: 'USD', manualRate: '9'.repeat(40), manualRateCurrency: 'SGD' };

    expect(getBalances([entry]).unconvertedCount).toBe(1);
  });

  test('an entry that names a non-member changes no balance', () => {
    expect(getNets([{ splitWeights: { b: '1', stranger: '1' } }])).toEqual(getNets([]));
  });
});

describe('settlements', () => {
  test('nothing is suggested once B has paid the 30', () => {
    expect(suggestTransfers(getNets(NINETY_AND_THIRTY, [buildSettlement()]))).toEqual([]);
  });

  test('a partial payment leaves the rest', () => {
    expect(getNets(NINETY_AND_THIRTY, [buildSettlement({ amount: '12.50' })]).b).toBe('-17.50');
  });

  test.each([
    ['payer', ['b', 'a']],
    ['payee', ['a', 'b']],
  ])('two records of a payment count once at the amount of the payee, %s first', (_, authorIds) => {
    const records = authorIds.map(authorId =>
      buildSettlement({ authorId, amount: authorId === 'a' ? '25.00' : '30.00' }),
    );

    expect(getNets(NINETY_AND_THIRTY, records).b).toBe('-5.00');
  });

  test('the record of the payer counts after the payee undoes theirs', () => {
    const undone = buildSettlement({ authorId: 'a', amount: '25.00', deleted: true });

    expect(getNets(NINETY_AND_THIRTY, [undone, buildSettlement()]).b).toBe('0.00');
  });

  test('a record that reuses the id of another pair does not replace their payment', () => {
    const reused = buildSettlement({ authorId: 'c', fromUser: 'a', toUser: 'c', amount: '1.00' });

    expect(getNets(NINETY_AND_THIRTY, [buildSettlement(), reused]).b).toBe('0.00');
  });

  test('a settlement in another currency changes no balance', () => {
    expect(getNets([], [buildSettlement({ currency: 'EUR' })])).toEqual(getNets([]));
  });

  test('the next id skips an id that is in use after earlier records were dropped', () => {
    const transfer = { fromUserId: 'b', toUserId: 'a' };
    const secondId = getNextSettlementId(ledger.id, transfer, [buildSettlement()]);
    const remainingRecords = [buildSettlement({ settlementId: secondId })];

    expect(getNextSettlementId(ledger.id, transfer, remainingRecords)).not.toBe(secondId);
  });
});

describe('properties', () => {
  const userIdArbitrary = fc.constantFrom(...USER_IDS);
  const entryArbitrary = fc
    .record({
      authorId: userIdArbitrary,
      currency: fc.constantFrom('SGD', 'EUR', 'JPY'),
      minorUnitCount: fc.oneof(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 1 })),
      isRefund: fc.boolean(),
      splitWeights: fc.dictionary(userIdArbitrary, fc.constantFrom('1', '2', '7', '0.35'), {
        minKeys: 1,
      }),
    })
    .map(({ minorUnitCount, ...fields }) =>
      buildEntry(ledger, { ...fields, amount: fromMinorUnits(minorUnitCount, fields.currency) }),
    );
  const recordsArbitrary = fc.record({
    entries: fc.array(entryArbitrary, { maxLength: 30 }),
    settlements: fc.subarray([
      buildSettlement(),
      buildSettlement({ authorId: 'a', amount: '12.34' }),
      buildSettlement({ authorId: 'c', toUser: 'c' }),
    ]),
  });

  test('the nets sum to zero', () => {
    fc.assert(
      fc.property(recordsArbitrary, ({ entries, settlements }) => {
        expect(sumAmounts(Object.values(getNets(entries, settlements)), 'SGD')).toBe('0.00');
      }),
      { seed: SEED },
    );
  });

  test('all members see the same balances, whatever the order of records and weights', () => {
    fc.assert(
      fc.property(recordsArbitrary, ({ entries, settlements }) => {
        const reversedEntries = [...entries].reverse().map(entry => ({
          ...entry,
          splitWeights: Object.fromEntries(Object.entries(entry.splitWeights).reverse()),
        }));

        expect(getNets(reversedEntries, [...settlements].reverse())).toEqual(
          getNets(entries, settlements),
        );
      }),
      { seed: SEED },
    );
  });

  test('closing amounts keep every net when the records of a deleted account are gone', () => {
    fc.assert(
      fc.property(recordsArbitrary, userIdArbitrary, (records, deletedId) => {
        const closingAmounts = computeClosingAmounts(ledger, records, deletedId, findRate);
        const members = ledger.members.map(member =>
          member.userId === deletedId ? { ...member, closingAmounts } : member,
        );
        const remainingRecords = {
          entries: records.entries.filter(({ authorId }) => authorId !== deletedId),
          settlements: records.settlements.filter(({ authorId }) => authorId !== deletedId),
        };

        expect(
          computeBalances({ ...ledger, members }, remainingRecords, findRate).netByUserId,
        ).toEqual(getNets(records.entries, records.settlements));
      }),
      { seed: SEED },
    );
  });
});
