import { createTestSession, restartSession } from '../../test/support/sessions';
import { ACCOUNT_DELETED_ENTRY } from '../repositories/accountDeletionFlag';
import { wipeLocalData } from './localWipe';
import { getRestoreStatus } from './restore';

test('a wipe that ends before the database is removed is offered again after a restart', async () => {
  const session = await createTestSession();
  await session.storage.write(ACCOUNT_DELETED_ENTRY, true);
  jest.spyOn(session.platform.databaseFiles, 'remove').mockRejectedValue(new Error('killed'));
  await expect(wipeLocalData(session)).rejects.toThrow('killed');

  const restartedSession = await restartSession(session);

  expect(await getRestoreStatus(restartedSession)).toMatchObject({ isAccountDeleted: true });
});
