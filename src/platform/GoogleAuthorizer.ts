export interface GoogleAuthorizer {
  /** Returns a Google ID token, or null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}
