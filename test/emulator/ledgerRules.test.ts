import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import type { CloudDocument } from '../../src/cloud/CloudStore';
import { createRandomId } from '../../src/domain/ids';
import type { SettlementFields } from '../../src/domain/records/ledgerEntry';
import { PUSH_CHUNK_SIZE } from '../../src/sync/pushStream';
import { buildEntry, buildLedger } from '../support/ledgers';
import { commitStream, createRecordDocument, EPOCH, setUpRules } from '../support/rulesEnvironment';

const { getClient, writeAsServer } = setUpRules('ledgers');

const STATUS_BY_USER_ID = {
  owner: 'active',
  author: 'active',
  removed: 'removed',
  erased: 'active',
};

/** `erased` is listed in `deleted_users` and still has a valid token. */
beforeAll(() => writeAsServer('deleted_users/erased', {}));

/** Returns a ledger in which `author` has written one entry. */
async function createLedger() {
  const ledger = buildLedger(Object.keys(STATUS_BY_USER_ID));
  const ledgerPath = `ledgers/${ledger.id}`;
  await Promise.all([
    writeAsServer(ledgerPath, { name: 'Home', owner_id: 'owner' }),
    ...Object.entries(STATUS_BY_USER_ID).map(([userId, status]) =>
      writeAsServer(`${ledgerPath}/members/${userId}`, { status }),
    ),
  ]);

  function createEntry(authorId: string, changes: object = {}): CloudDocument {
    const fields = buildEntry(ledger, { authorId });
    const document = createRecordDocument('ledger_entry', { ...fields, ...changes });
    return { ...document, id: fields.transactionId };
  }

  function createSettlement(parties: Pick<SettlementFields, 'fromUser' | 'toUser'>): CloudDocument {
    const fields: SettlementFields = {
      ...parties,
      ledgerId: ledger.id,
      authorId: 'owner',
      settlementId: createRandomId(),
      amount: '30.00',
      currency: 'SGD',
      createdAt: 1,
    };
    return { ...createRecordDocument('settlement', fields), id: fields.settlementId };
  }

  const commitRecords = (
    userId: string,
    records: CloudDocument[],
    authorId = userId,
    sequence = 1,
  ) =>
    commitStream(
      getClient(userId),
      `${ledgerPath}/authors/${authorId}`,
      { epoch: EPOCH, sequence },
      records,
    );

  const entry = createEntry('author');
  await commitRecords('author', [entry]);
  return { path: ledgerPath, entry, createEntry, createSettlement, commitRecords };
}

type TestLedger = Awaited<ReturnType<typeof createLedger>>;

/** Only reads and denied writes use this ledger, so it never changes. */
let sharedLedger: TestLedger;
let path: string;

beforeAll(async () => {
  sharedLedger = await createLedger();
  path = sharedLedger.path;
});

describe('reading', () => {
  describe.each(['', '/members', '/authors', '/authors/author/records'])('ledger%s', subpath => {
    function readPath(userId: string | null): Promise<unknown> {
      const client = getClient(userId);
      return subpath === '' ? client.doc(path).get() : client.collection(path + subpath).get();
    }

    test('is allowed for an active member', () => assertSucceeds(readPath('owner')));

    test.each(['stranger', 'removed', 'erased', null])('is denied for %s', userId =>
      assertFails(readPath(userId)),
    );
  });

  test('their own member document is allowed for a removed member', () =>
    assertSucceeds(getClient('removed').doc(`${path}/members/removed`).get()));

  test.each(['users/author', 'users/author/records/any', 'memberships/author', 'invite_codes/any'])(
    '%s is denied for another member',
    documentPath => assertFails(getClient('owner').doc(documentPath).get()),
  );

  test('the list of all ledgers is denied', () =>
    assertFails(getClient('owner').collection('ledgers').get()));
});

describe('writing an entry', () => {
  function deleteEntry({ entry, commitRecords }: TestLedger, userId: string) {
    const tombstone = { ...entry, data: { ...entry.data, deleted: true, sequence: 2 } };
    return commitRecords(userId, [tombstone], 'author', 2);
  }

  test('is allowed for a full chunk in the own stream', async () => {
    const { createEntry, commitRecords } = await createLedger();
    const entries = Array.from({ length: PUSH_CHUNK_SIZE }, () => createEntry('owner'));

    await assertSucceeds(commitRecords('owner', entries));
  });

  test.each(['stranger', 'removed', 'erased'])('is denied for %s', async userId => {
    const { createEntry, commitRecords } = sharedLedger;

    await assertFails(commitRecords(userId, [createEntry(userId)]));
  });

  test('again is allowed for its author', async () => {
    await assertSucceeds(deleteEntry(await createLedger(), 'author'));
  });

  test('of another member is denied, for the owner too', async () => {
    await assertFails(deleteEntry(sharedLedger, 'owner'));
  });

  test('cannot be a hard delete', async () => {
    const { entry } = sharedLedger;

    await assertFails(
      getClient('author').doc(`${path}/authors/author/records/${entry.id}`).delete(),
    );
  });

  test.each([
    ['another author', { authorId: 'author' }],
    ['another ledger', { ledgerId: createRandomId() }],
    ['another id', { transactionId: createRandomId() }],
    ['an account', { accountId: createRandomId() }],
    ['a numeric amount', { amount: 10 }],
    ['no participant', { splitWeights: {} }],
    ['an oversized note', { note: 'x'.repeat(2001) }],
  ])('is denied with %s', async (_name, changes) => {
    const { createEntry, commitRecords } = sharedLedger;

    await assertFails(commitRecords('owner', [createEntry('owner', changes)]));
  });
});

describe('writing a settlement', () => {
  test.each([
    { fromUser: 'owner', toUser: 'author' },
    { fromUser: 'author', toUser: 'owner' },
  ])('is allowed for a party: $fromUser to $toUser', async parties => {
    const { createSettlement, commitRecords } = await createLedger();

    await assertSucceeds(commitRecords('owner', [createSettlement(parties)]));
  });

  test.each([
    ['two other people', { fromUser: 'author', toUser: 'removed' }],
    ['the author and themselves', { fromUser: 'owner', toUser: 'owner' }],
  ])('between %s is denied', async (_name, parties) => {
    const { createSettlement, commitRecords } = sharedLedger;

    await assertFails(commitRecords('owner', [createSettlement(parties)]));
  });
});

describe.each(['owner', 'author', 'removed', 'stranger'])('%s cannot write', userId => {
  test('their role or status', () =>
    assertFails(
      getClient(userId).doc(`${path}/members/${userId}`).set({ role: 'owner', status: 'active' }),
    ));

  test('the ledger', () => assertFails(getClient(userId).doc(path).update({ owner_id: userId })));

  test('their memberships', () =>
    assertFails(getClient(userId).doc(`memberships/${userId}`).set({ ledger_ids: [] })));
});
