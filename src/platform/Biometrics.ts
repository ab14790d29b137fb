export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

/** `unavailable` means that the device has neither enrolled biometrics nor a usable passcode. */
export type AuthenticationResult = 'succeeded' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Asks for Face ID or a fingerprint, with the device passcode as the fallback. */
  authenticate(prompt: BiometricPrompt): Promise<AuthenticationResult>;
}
