/** The entry point of release builds. */
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import releaseJson from './release.json';
import { App } from './src/App';
import { createCloud } from './src/cloud/Cloud';
import { authPersistence } from './src/native/authPersistence';
import { createBilling } from './src/native/billing';
import { createCrashReporter } from './src/native/crashReporter';
import { createNativePlatform } from './src/native/createNativePlatform';
import { createGoogleAuthorizer } from './src/native/googleAuthorizer';
import { parseReleaseSettings } from './src/native/releaseSettings';

const settings = parseReleaseSettings(releaseJson);

const dependencies = {
  cloud: createCloud(
    {
      firebaseOptions: { projectId: settings.firebaseProjectId, apiKey: settings.firebaseApiKey },
      functionsUrl: `https://us-central1-${settings.firebaseProjectId}.cloudfunctions.net`,
    },
    authPersistence,
  ),
  platform: createNativePlatform({
    billing: createBilling(),
    crashReporter: createCrashReporter(settings.bugsnagApiKey),
    googleAuthorizer: createGoogleAuthorizer({
      iosClientId: settings.googleIosClientId,
      androidClientId: settings.googleAndroidClientId,
    }),
  }),
};

AppRegistry.registerComponent(appName, () => () => <App dependencies={dependencies} />);
