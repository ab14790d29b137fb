import type { CsvFile } from '../../src/platform/FileSharer';

export function createFakeFileSharer() {
  const sharedFiles: { name: string; text: string }[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareCsvFiles(files: readonly CsvFile[]) {
      sharedFiles.push(...files.map(file => ({ name: file.name, text: file.textChunks.join('') })));
    },
    async shareText(text: string) {
      sharedTexts.push(text);
    },
    async removeSharedFiles() {
      sharedFiles.length = 0;
    },
  };
}
