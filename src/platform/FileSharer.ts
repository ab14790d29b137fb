export interface CsvFile {
  name: string;
  /** The text in order. It is written chunk by chunk, so the whole file is never one string. */
  textChunks: readonly string[];
}

/** Opens the system share sheet. Dismissing the sheet is not an error. */
export interface FileSharer {
  /** Writes `files` as UTF-8. */
  shareCsvFiles(files: readonly CsvFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Removes the files that were written for the share sheet. */
  removeSharedFiles(): Promise<void>;
}
