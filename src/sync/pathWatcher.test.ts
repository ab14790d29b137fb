import { createFakeCloudStore } from '../../test/fakes/fakeCloudStore';
import { createPathWatcher } from './pathWatcher';

/** Returns the predicate after a change of only the `members` collection. */
function takeMemberChange() {
  const store = createFakeCloudStore('test-user');
  const watcher = createPathWatcher({ onChange: () => {}, onLiveChange: () => {} });
  watcher.watchPaths(
    store,
    ['ledgers/home', 'ledgers/home/members', 'ledgers/home/authors'],
    false,
  );
  for (const listener of store.listeners) {
    listener.onConnectionChange(true);
    if (listener.path === 'ledgers/home/members') {
      listener.onChange();
    }
  }
  return watcher.takeChanges();
}

test.each([
  ['a changed collection below an unchanged document', 'ledgers/home/members', true],
  ['a document of a changed collection', 'ledgers/home/members/user', true],
  ['a path without a listener', 'ledgers/trip', true],
  ['an unchanged document', 'ledgers/home', false],
  ['a document of an unchanged collection', 'ledgers/home/authors/user', false],
])('mayHaveChanged for %s (%s) is %s', (_description, path, expectedResult) => {
  expect(takeMemberChange()(path)).toBe(expectedResult);
});
