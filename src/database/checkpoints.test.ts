import { createTestSession } from '../../test/support/sessions';
import { deferCheckpoints } from './checkpoints';

test('a bulk write that fails restores the default checkpoint limit', async () => {
  const { database } = await createTestSession();
  const defaultLimit = await database.query('PRAGMA wal_autocheckpoint');
  const failure = new Error('The chunk failed');

  await expect(deferCheckpoints(database, () => Promise.reject(failure))).rejects.toBe(failure);

  expect(await database.query('PRAGMA wal_autocheckpoint')).toEqual(defaultLimit);
});
