import { Platform } from 'react-native';

// react-native-gifted-charts reads this version on import, and react-native-web has none.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });

void import('./renderPreview');
