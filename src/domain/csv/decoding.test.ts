import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { en } from '../../i18n/en';
import type * as decoding from './decoding';

/** Bundles the module as Metro resolves it and runs it with only the ECMAScript globals. */
function loadWithoutTextDecoder(): typeof decoding {
  const bundle = execFileSync(
    require.resolve('esbuild/bin/esbuild'),
    [
      join(__dirname, 'decoding.ts'),
      ...['--bundle', '--global-name=decoding', '--platform=neutral', '--conditions=react-native'],
      ...['--format=iife', '--main-fields=react-native,main'],
    ],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  return runInNewContext(`${bundle}; decoding`, { Uint8Array });
}

const { decodeText } = loadWithoutTextDecoder();

test.each([
  ['UTF-8', [0x43, 0xc3, 0xa9, 0xe2, 0x82, 0xac], 'Cé€'],
  ['UTF-16LE', [0x43, 0, 0xe9, 0], 'Cé'],
  ['Windows-1252', [0x43, 0xe9, 0x80], 'Cé€'],
  ['Shift_JIS', [0x89, 0x7e], '円'],
])('%s decodes without TextDecoder', (encoding, bytes, expectedText) => {
  expect(decodeText(Uint8Array.from(bytes), encoding)).toBe(expectedText);
});

test.each(Object.keys(en.dataTransfer.import.encodings))('%s is a known encoding', encoding => {
  expect(decodeText(new Uint8Array(), encoding)).toBe('');
});
