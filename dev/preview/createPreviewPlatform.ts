import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { systemClock } from '../../src/platform/Clock';
import type { Platform } from '../../src/platform/Platform';
import { consoleCrashReporter, emulatorGoogleAuthorizer } from '../vendorStandIns';
import { appStatus, biometrics } from './standIns/appLock';
import { billing } from './standIns/billing';
import { audioRecorder, permissions, photoPicker } from './standIns/captureDevices';
import { blockRequestsWhileOffline, isOnline } from './standIns/connectivity';
import { databaseFiles } from './standIns/databaseFiles';
import { datePicker } from './standIns/datePicker';
import { device } from './standIns/device';
import { filePicker } from './standIns/filePicker';
import { fileSharer } from './standIns/fileSharer';
import { notifier } from './standIns/notifier';
import { keychain, mediaStore } from './standIns/privateStores';

export function createPreviewPlatform(): Platform {
  blockRequestsWhileOffline();
  return {
    appStatus,
    appSwitcher: { setContentHidden: () => {} },
    audioRecorder,
    billing,
    biometrics,
    clock: systemClock,
    crashReporter: consoleCrashReporter,
    databaseFiles,
    datePicker,
    device,
    filePicker,
    fileSharer,
    googleAuthorizer: emulatorGoogleAuthorizer,
    isOnline,
    keychain,
    mediaStore,
    notifier,
    permissions,
    photoPicker,
    storage: createAsyncStorage('crossrate'),
  };
}
