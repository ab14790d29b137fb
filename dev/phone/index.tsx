/** The entry point of debug builds: the native adapters, the emulators and a fake store. */
import { AppRegistry, DevSettings, Platform } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { authPersistence } from '../../src/native/authPersistence';
import { createNativePlatform } from '../../src/native/createNativePlatform';
import { createFakeBilling, STORE_BEHAVIORS } from '../billing/fakeBilling';
import { withDemoData } from '../demo/withDemoData';
import { createEmulatorCloud } from '../emulatorCloud';
import { consoleCrashReporter, emulatorGoogleAuthorizer } from '../vendorStandIns';

const billing = createFakeBilling({ store: Platform.OS === 'ios' ? 'appStore' : 'playStore' });

DevSettings.addMenuItem('Grant Plus', billing.grant);
DevSettings.addMenuItem('Revoke Plus', billing.revoke);
for (const behavior of STORE_BEHAVIORS) {
  DevSettings.addMenuItem(`Store calls: ${behavior}`, () => billing.behavior.setValue(behavior));
}

const dependencies = withDemoData({
  cloud: createEmulatorCloud(authPersistence),
  platform: createNativePlatform({
    billing,
    crashReporter: consoleCrashReporter,
    googleAuthorizer: emulatorGoogleAuthorizer,
  }),
});

AppRegistry.registerComponent(appName, () => () => <App dependencies={dependencies} />);
