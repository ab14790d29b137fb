import { createElement } from 'react';
import { createFakeBilling } from '../../dev/billing/fakeBilling';
import { createObservable } from '../../src/domain/emitter';
import type { AuthenticationResult } from '../../src/platform/Biometrics';
import type { DeviceLocale } from '../../src/platform/Device';
import type { AppStatus, Platform } from '../../src/platform/Platform';
import {
  createFakeAudioRecorder,
  createFakePermissions,
  createFakePhotoPicker,
} from './fakeCaptureDevices';
import { createFakeClock } from './fakeClock';
import { createFakeDatabaseFiles } from './fakeDatabaseFiles';
import { createFakeFilePicker } from './fakeFilePicker';
import { createFakeFileSharer } from './fakeFileSharer';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeMediaStore } from './fakeMediaStore';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeStorage } from './fakeStorage';

export const TEST_LOCALE: DeviceLocale = {
  languageTags: ['en-SG'],
  region: 'SG',
  currencies: ['SGD'],
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** An offline phone at noon, local time, on `today`. */
export function createFakePlatform(today = '2024-07-10') {
  const reportedErrors: unknown[] = [];
  const areReportsEnabled = createObservable(false);
  const isContentHidden = createObservable(false);
  const locale = createObservable(TEST_LOCALE);
  const platform = {
    appStatus: createObservable<AppStatus>('active'),
    appSwitcher: { isContentHidden, setContentHidden: isContentHidden.setValue },
    audioRecorder: createFakeAudioRecorder(),
    billing: createFakeBilling(),
    biometrics: { authenticate: async (): Promise<AuthenticationResult> => 'succeeded' },
    clock: createFakeClock(new Date(`${today}T12:00:00`)),
    crashReporter: {
      reportedErrors,
      reportError: (error: unknown) => reportedErrors.push(error),
      isEnabled: areReportsEnabled,
      setEnabled: areReportsEnabled.setValue,
    },
    databaseFiles: createFakeDatabaseFiles(),
    datePicker: {
      presentation: 'inline' as const,
      Component: (props: object) =>
        createElement('DatePicker', { ...props, testID: 'date-picker' }),
    },
    device: {
      name: 'Test phone',
      locale,
      getLocale: locale.getValue,
      onLocaleChange: locale.subscribe,
      setNativeTheme: () => {},
      openSettings: async () => {},
    },
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    googleAuthorizer: { requestIdToken: async (): Promise<string | null> => null },
    isOnline: createObservable(false),
    keychain: createFakeKeychain(),
    mediaStore: createFakeMediaStore(),
    notifier: createFakeNotifier(),
    permissions: createFakePermissions(),
    photoPicker: createFakePhotoPicker(),
    storage: createFakeStorage(),
  };
  return platform satisfies Platform;
}
