import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { Device } from '../../../src/platform/Device';
import { createPreviewSetting } from '../controls';

export const settingsOpenCount = createPreviewSetting('settingsOpenCount', 0);

export const device: Device = {
  name: 'Browser preview',
  getLocale: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    region: getCountry(),
    currencies: getCurrencies(),
    ...getNumberFormatSettings(),
  }),
  openSettings: async () => settingsOpenCount.setValue(settingsOpenCount.getValue() + 1),
};
