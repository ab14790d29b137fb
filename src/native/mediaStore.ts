import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { MediaStore } from '../platform/MediaStore';

function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/media/${path}`;
}

async function readBytes(absolutePath: string): Promise<Uint8Array> {
  return fromBase64(await readFile(absolutePath, 'base64'));
}

/** Reads a file that a native library wrote, and deletes it. */
export async function consumeTemporaryFile(absolutePath: string): Promise<Uint8Array> {
  const bytes = await readBytes(absolutePath);
  await unlink(absolutePath);
  return bytes;
}

export const mediaStore: MediaStore = {
  async put(path, bytes) {
    const absolutePath = getAbsolutePath(path);
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    await writeFile(absolutePath, toBase64(bytes), 'base64');
  },
  async get(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? readBytes(absolutePath) : null;
  },
  async remove(path) {
    const absolutePath = getAbsolutePath(path);
    if (await exists(absolutePath)) {
      await unlink(absolutePath);
    }
  },
};
