export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Returns null when the user cancels. Does not read the file. */
  pickFile(): Promise<PickedFile | null>;
}
