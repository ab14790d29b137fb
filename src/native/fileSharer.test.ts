import { appendFile, unlink } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fileSharer } from './fileSharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await fileSharer.shareCsvFiles([{ name: 'a.csv', textChunks: ['header', 'rows'] }]);
});

test('the chunks of a file are appended in order', () => {
  expect(jest.mocked(appendFile).mock.calls).toEqual([
    ['/cache/exports/a.csv', 'header', 'utf8'],
    ['/cache/exports/a.csv', 'rows', 'utf8'],
  ]);
});

test('the share sheet receives file URLs and may be dismissed', () => {
  expect(Share.open).toHaveBeenCalledWith({
    urls: ['file:///cache/exports/a.csv'],
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('the files of the previous export are removed', () => {
  expect(unlink).toHaveBeenCalledWith('/cache/exports');
});
