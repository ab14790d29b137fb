import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { observeAppStatus, observeConnectivity } from './deviceStatus';

jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('the app state %s is the status %s', (state, expectedStatus) => {
  const appStatus = observeAppStatus();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;

  listener(state);

  expect(appStatus.getValue()).toBe(expectedStatus);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expectedIsOnline) => {
  const isOnline = observeConnectivity();
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  listener({ isConnected });

  expect(isOnline.getValue()).toBe(expectedIsOnline);
});
