import Bugsnag from '@bugsnag/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import NativePrivacy from '../../src/native/specs/NativePrivacy';

jest.mock('../../release.json', () => ({
  firebaseProjectId: 'demo-release',
  firebaseApiKey: 'key',
  googleIosClientId: '1.apps.googleusercontent.com',
  googleAndroidClientId: '2.apps.googleusercontent.com',
  bugsnagApiKey: '0'.repeat(32),
}));

// Jest resolves the Node build of Firebase, and Metro resolves this one.
jest.mock('firebase/auth', () => require('../../node_modules/@firebase/auth/dist/rn/index.js'));

jest.mock('../../src/native/specs/NativeBilling', () => ({}));
jest.mock('../../src/native/specs/NativePrivacy', () => ({
  enableCrashReports: jest.fn(),
  disableCrashReports: jest.fn(),
  setAppSwitcherContentHidden: jest.fn(),
}));
jest.mock('@bugsnag/react-native', () => ({ start: jest.fn(), isStarted: () => false }));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/image-editor', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-nitro-sound', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-sensitive-info', () => ({}));
jest.mock('react-native-share', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === appName);
const RootComponent = getRootComponent();

test('the release entry point renders Sign-in', async () => {
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('crash reporting has not started at Sign-in', async () => {
  render(<RootComponent />);
  await screen.findByRole('button', { name: 'Sign in' });

  expect(NativePrivacy.enableCrashReports).not.toHaveBeenCalled();
  expect(Bugsnag.start).not.toHaveBeenCalled();
});
