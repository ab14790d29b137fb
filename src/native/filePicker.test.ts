import { unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: async () => '/0E=',
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///my%20cache/a.csv' }]),
  pick: jest.fn(async () => [{ uri: 'content://files/1', name: 'July.csv', size: 2 }]),
}));

beforeEach(() => jest.clearAllMocks());

test('cancelling the picker returns null', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile()).toBeNull();
});

test('picking reports the size without copying the file', async () => {
  expect(await filePicker.pickFile()).toMatchObject({ name: 'July.csv', byteCount: 2 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('the bytes are returned undecoded', async () => {
  const file = await filePicker.pickFile();

  expect([...((await file?.readBytes()) ?? [])]).toEqual([0xff, 0x41]);
});

test('the local copy is removed after reading', async () => {
  await (await filePicker.pickFile())?.readBytes();

  expect(unlink).toHaveBeenCalledWith('file:///my cache/a.csv');
});
