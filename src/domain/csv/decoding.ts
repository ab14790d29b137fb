import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { StatementError } from './problems';

export const DEFAULT_ENCODING = 'UTF-8';

/** The start of a ZIP archive (.xlsx, .ods, .numbers), a PDF, or an .xls file read as UTF-8. */
const BINARY_DOCUMENT = /^(PK\u0003\u0004|%PDF-|\ufffd+\u0011)/;

/** A replacement character, or the NULs that UTF-16 leaves when it is read byte by byte. */
const UNDECODED_TEXT = /\ufffd|\0[^\0]\0[^\0]\0[^\0]\0/;

/**
 * Returns the text of `bytes` with `\n` line endings. A byte order mark overrides `encoding`, so
 * with one a replacement character is content and not a wrong choice of encoding.
 */
export function decodeText(bytes: Uint8Array, encoding: string): string {
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (BINARY_DOCUMENT.test(text)) {
    throw new StatementError({ code: 'notCsv' });
  }
  const errorIndex = getBOMEncoding(bytes) ? -1 : text.search(UNDECODED_TEXT);
  if (errorIndex >= 0) {
    const lineNumber = text.slice(0, errorIndex).split('\n').length;
    throw new StatementError({ code: 'wrongEncoding', lineNumber, value: encoding });
  }
  return text.replace(/[\0\ufeff]/g, '');
}
