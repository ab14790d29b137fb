import { Appearance, AppState, Linking, Platform } from 'react-native';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { Device } from '../platform/Device';

export const device: Device = {
  // React Native does not expose the model on iOS.
  name: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  getLocale: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    region: getCountry(),
    currencies: getCurrencies(),
    ...getNumberFormatSettings(),
  }),
  // The locale is changed in the system settings, so the app has been in the background.
  onLocaleChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  setNativeTheme: preference =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  openSettings: () => Linking.openSettings(),
};
