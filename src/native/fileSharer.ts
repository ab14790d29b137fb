import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { CsvFile, FileSharer } from '../platform/FileSharer';

/** The Android file provider of react-native-share exposes the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function removeSharedFiles(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

/** Returns the URL of the written file. */
async function writeCsvFile({ name, textChunks }: CsvFile): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${name}`;
  await writeFile(path, '', 'utf8');
  for (const textChunk of textChunks) {
    await appendFile(path, textChunk, 'utf8');
  }
  return `file://${path}`;
}

export const fileSharer: FileSharer = {
  async shareCsvFiles(files) {
    // The receiving app can read a file after the sheet closes, so the next export removes it.
    await removeSharedFiles();
    await mkdir(EXPORT_DIRECTORY);
    const urls = await Promise.all(files.map(writeCsvFile));
    await Share.open({ urls, type: 'text/csv', failOnCancel: false });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  removeSharedFiles,
};
