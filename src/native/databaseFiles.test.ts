import { open } from '@op-engineering/op-sqlite';
import { databaseFiles } from './databaseFiles';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

test('remove deletes the file that open created', async () => {
  const connection = { delete: jest.fn() };
  jest.mocked(open).mockReturnValue(connection);

  await databaseFiles.open('user.sqlite');
  await databaseFiles.remove('user.sqlite');

  const [openArguments, removeArguments] = jest.mocked(open).mock.calls;
  expect(removeArguments).toEqual(openArguments);
  expect(connection.delete).toHaveBeenCalled();
});
