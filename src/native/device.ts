import { Linking, Platform } from 'react-native';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { Device } from '../platform/Device';

/** React Native exposes the model on Android and only the device family on iOS. */
function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const device: Device = {
  name: getDeviceName(),
  getLocale: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    region: getCountry(),
    currencies: getCurrencies(),
    ...getNumberFormatSettings(),
  }),
  openSettings: () => Linking.openSettings(),
};
