import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { FilePicker } from '../platform/FilePicker';

const LOCAL_FILE_NAME = 'statement.csv';

/** On Android `uri` is a `content://` URI, so the picker first copies it to a file. */
async function readPickedFile(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri);
  try {
    return fromBase64(await readFile(path, 'base64'));
  } finally {
    await unlink(path);
  }
}

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // Providers give CSV files many different media types, so the picker offers every file.
      const [{ uri, name, size }] = await pick();
      return {
        name: name ?? LOCAL_FILE_NAME,
        byteCount: size,
        readBytes: () => readPickedFile(uri),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
