import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRandomId } from '../../src/domain/ids';
import {
  commitStream,
  createRecordDocument,
  EPOCH,
  type RulesClient,
  setUpRules,
} from '../support/rulesEnvironment';

const { getClient, writeAsServer } = setUpRules('personal');

const createHead = (sequence: number) => ({ epoch: EPOCH, sequence });
const createGroup = (sequence: number) =>
  createRecordDocument('account_group', { name: 'Savings', sort: 1 }, sequence);

/** Returns a new user's stream, which holds one record at sequence 1. */
async function createStream() {
  const userId = createRandomId();
  const stream = { userId, path: `users/${userId}`, client: getClient(userId) };
  const record = createGroup(1);
  await commitStream(stream.client, stream.path, createHead(1), [record]);
  return { ...stream, record, recordPath: `${stream.path}/records/${record.id}` };
}

type Stream = Awaited<ReturnType<typeof createStream>>;

describe.each<[string, (client: RulesClient, stream: Stream) => Promise<unknown>]>([
  ['read the head', (client, { path }) => client.doc(path).get()],
  ['read a record', (client, { recordPath }) => client.doc(recordPath).get()],
  ['list the records', (client, { path }) => client.collection(`${path}/records`).get()],
  ['advance the head', (client, { path }) => commitStream(client, path, createHead(2), [])],
  [
    'add a record',
    (client, { path }) => commitStream(client, path, createHead(2), [createGroup(2)]),
  ],
  [
    'replace a record',
    (client, { path, record }) =>
      commitStream(client, path, createHead(2), [{ ...createGroup(2), id: record.id }]),
  ],
])('to %s', (_name, sendRequest) => {
  test('is allowed for the owner', async () => {
    const stream = await createStream();

    await assertSucceeds(sendRequest(stream.client, stream));
  });

  test('is denied for another user', async () => {
    await assertFails(sendRequest(getClient('another-user'), await createStream()));
  });

  test('is denied when signed out', async () => {
    await assertFails(sendRequest(getClient(null), await createStream()));
  });

  test('is denied for a deleted user', async () => {
    const stream = await createStream();
    await writeAsServer(`deleted_users/${stream.userId}`, {});

    await assertFails(sendRequest(stream.client, stream));
  });
});

test.each([
  ['a head that skips a sequence', createHead(3), 3],
  ['a head that repeats its sequence', createHead(1), 1],
  ['a head with another epoch', { epoch: createRandomId(), sequence: 2 }, 2],
  ['a head with an unknown field', { ...createHead(2), has_plus: true }, 2],
  ['a record with an earlier sequence than the head', createHead(2), 1],
  ['a record with the current sequence and no head', null, 1],
  ['a record with the next sequence and no head', null, 2],
])('%s is denied', async (_name, head, recordSequence) => {
  const { client, path } = await createStream();

  await assertFails(commitStream(client, path, head, [createGroup(recordSequence)]));
});

test('a new stream that does not start at sequence 1 is denied', async () => {
  const userId = createRandomId();

  await assertFails(commitStream(getClient(userId), `users/${userId}`, createHead(2), []));
});

test.each([
  { role: 'owner' },
  { entity: 'entitlement' },
  { schema_version: 2 },
  { version: '1' },
  { updated_at: 1.5 },
  { device_id: 'phone' },
  { device_name: 'x'.repeat(121) },
  { change_id: 1 },
  { deleted: 0 },
  { fields: 'ab' },
])('a record with %j is denied', async changes => {
  const { client, path } = await createStream();
  const { id, data } = createGroup(2);

  await assertFails(
    commitStream(client, path, createHead(2), [{ id, data: { ...data, ...changes } }]),
  );
});

test('a record whose id is not a UUID is denied', async () => {
  const { client, path } = await createStream();

  await assertFails(
    commitStream(client, path, createHead(2), [{ ...createGroup(2), id: 'group' }]),
  );
});

test('a record cannot change its entity', async () => {
  const { client, path, record } = await createStream();
  const fields = { billId: record.id, dueDate: '2024-07-10', paidAt: 1, transactionId: null };
  const payment = { ...createRecordDocument('bill_payment', fields, 2), id: record.id };

  await assertFails(commitStream(client, path, createHead(2), [payment]));
});

test.each(['path', 'recordPath'] as const)('a hard delete of the %s is denied', async pathName => {
  const stream = await createStream();

  await assertFails(stream.client.doc(stream[pathName]).delete());
});

test('listing all users is denied', async () => {
  await assertFails(getClient('user').collection('users').get());
});

describe('memberships', () => {
  test('are readable by their user', async () => {
    await assertSucceeds(getClient('user').doc('memberships/user').get());
  });

  test('are not readable by another user', async () => {
    await assertFails(getClient('another-user').doc('memberships/user').get());
  });

  test('are not writable by their user', async () => {
    await assertFails(getClient('user').doc('memberships/user').set({}));
  });
});

describe.each(['deleted_users', 'entitlements', 'quotas', 'fx_rates', 'quotes', 'unlisted'])(
  'the server-only collection %s',
  collectionName => {
    test('is not readable', async () => {
      await assertFails(getClient('user').doc(`${collectionName}/user`).get());
    });

    test('is not writable', async () => {
      await assertFails(getClient('user').doc(`${collectionName}/user`).set({}));
    });
  },
);
