import { QueryObserver } from '@tanstack/react-query';
import { addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { waitUntil } from '../../test/support/waitUntil';
import { createQueryClient, startQueryInvalidation } from './queryClient';

/** Observes a query of `transactions`; each of its reads ends when the test resolves it. */
async function observeQuery() {
  const session = await createTestSession();
  const queryClient = createQueryClient();
  startQueryInvalidation(queryClient, session);
  const resolvers = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: ['test'],
    queryFn: () => new Promise(resolve => resolvers.push(resolve)),
    meta: { tableNames: ['transactions'] },
  });
  observer.subscribe(() => {});
  return { session, observer, resolvers };
}

test('a read that is in flight during writes still delivers its result', async () => {
  const { session, observer, resolvers } = await observeQuery();
  await addTransaction(session);

  resolvers[0]('first result');

  await waitUntil(() => expect(observer.getCurrentResult().data).toBe('first result'));
});

test('a read that is in flight during writes is repeated once', async () => {
  const { session, observer, resolvers } = await observeQuery();
  await addTransaction(session);
  await addTransaction(session);

  resolvers[0]('first result');
  await waitUntil(() => resolvers[1]('second result'));

  await waitUntil(() =>
    expect(observer.getCurrentResult()).toMatchObject({ data: 'second result', isFetching: false }),
  );
});
