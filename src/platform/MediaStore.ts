/** Private files of the app. `path` is relative, with `/` between its segments. */
export interface MediaStore {
  /** Creates the parent directories and replaces an existing file. */
  put(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns null for a missing file. */
  get(path: string): Promise<Uint8Array | null>;
  /** Removes a file, or a directory with its files. A missing path is not an error. */
  remove(path: string): Promise<void>;
}
