/** Secrets that the operating system encrypts. */
export interface Keychain {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  /** A missing secret is not an error. */
  removeSecret(name: string): Promise<void>;
}
