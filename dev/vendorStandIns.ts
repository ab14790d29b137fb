/** Stand-ins that the preview and the phone's debug build share. */
import type { CrashReporter } from '../src/platform/CrashReporter';
import type { GoogleAuthorizer } from '../src/platform/GoogleAuthorizer';

/** The Auth emulator accepts the JSON claims in place of a signed Google ID token. */
const GOOGLE_CLAIMS = { sub: 'google-user', email: 'google@example.com', email_verified: true };

export const emulatorGoogleAuthorizer: GoogleAuthorizer = {
  requestIdToken: async () => JSON.stringify(GOOGLE_CLAIMS),
};

/** Sends nothing, so it logs errors whether or not reports are enabled. */
export const consoleCrashReporter: CrashReporter = {
  reportError: error => console.error(error),
  setEnabled: () => {},
};
