import type { PickedFile } from '../../src/platform/FilePicker';

export function toBytes(content: string | Uint8Array): Uint8Array {
  return Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
}

export function createFakeFilePicker() {
  let selectedFile: PickedFile | null = null;
  return {
    /** Sets the file that the user picks from now on. Until then the user cancels. */
    selectFile(content: string | Uint8Array, overrides: Partial<PickedFile> = {}) {
      const bytes = toBytes(content);
      selectedFile = {
        name: 'statement.csv',
        byteCount: bytes.length,
        readBytes: async () => bytes,
        ...overrides,
      };
    },
    pickFile: async () => selectedFile,
  };
}
