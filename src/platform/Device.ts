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
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
