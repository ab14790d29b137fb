import type { Unsubscribe } from '../domain/emitter';
import type { ThemePreference } from '../domain/records/profile';

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** ISO 3166 code. */
  region: string;
  /** ISO 4217 codes, most likely first. */
  currencies: string[];
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface Device {
  /** The device model, as shown in the sync history. */
  name: string;
  getLocale(): DeviceLocale;
  /** Calls `listener` when the result of `getLocale` may have changed. */
  onLocaleChange(listener: () => void): Unsubscribe;
  /** Applies to what the system draws: dialogs, pickers, the share sheet and the keyboard. */
  setNativeTheme(preference: ThemePreference): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
