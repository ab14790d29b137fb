import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { StatementError } from './problems';

export const DEFAULT_ENCODING = 'UTF-8';

/** The first bytes of a ZIP archive (.xlsx, .ods, .numbers), an .xls workbook and a PDF. */
const DOCUMENT_SIGNATURES = ['PK\x03\x04', '\xd0\xcf\x11\xe0', '%PDF'];

/** A replacement character, or the NULs that UTF-16 leaves when it is read byte by byte. */
const UNDECODED_TEXT = /\ufffd|\0[^\0]\0[^\0]\0[^\0]\0/;

/**
 * Returns the text of `bytes` with `\n` line endings. A byte order mark overrides `encoding`, so
 * with one a replacement character is content and not a wrong choice of encoding.
 */
export function decodeText(bytes: Uint8Array, encoding: string): string {
  if (DOCUMENT_SIGNATURES.includes(String.fromCharCode(...bytes.subarray(0, 4)))) {
    throw new StatementError({ code: 'notCsv' });
  }
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  const errorIndex = getBOMEncoding(bytes) ? -1 : text.search(UNDECODED_TEXT);
  if (errorIndex >= 0) {
    const lineNumber = text.slice(0, errorIndex).split('\n').length;
    throw new StatementError({ code: 'wrongEncoding', lineNumber, value: encoding });
  }
  return text.replace(/[\0\ufeff]/g, '');
}
