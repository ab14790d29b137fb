import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import { LANGUAGES } from '../../../src/i18n/languages';
import type { Device } from '../../../src/platform/Device';
import { Choice, ControlGroup, createPreviewSetting } from '../controls';

const LANGUAGE_OPTIONS = ['browser', ...LANGUAGES];
const systemLanguage = createPreviewSetting('systemLanguage', 'browser');

function getLanguageTags(): string[] {
  const language = systemLanguage.getValue();
  return language === 'browser' ? getLocales().map(locale => locale.languageTag) : [language];
}

export const device: Device = {
  name: 'Browser preview',
  getLocale: () => ({
    languageTags: getLanguageTags(),
    region: getCountry(),
    currencies: getCurrencies(),
    ...getNumberFormatSettings(),
  }),
  onLocaleChange: systemLanguage.subscribe,
  setNativeTheme(preference) {
    document.documentElement.style.colorScheme = preference === 'system' ? '' : preference;
  },
  openSettings: async () => console.info('The system settings open'),
};

export function DeviceControls() {
  return (
    <ControlGroup title="System settings">
      <Choice label="System language" options={LANGUAGE_OPTIONS} setting={systemLanguage} />
    </ControlGroup>
  );
}
