import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { systemClock } from '../platform/Clock';
import type { Platform } from '../platform/Platform';
import { audioRecorder } from './audioRecorder';
import { biometrics } from './biometrics';
import { databaseFiles } from './databaseFiles';
import { datePicker } from './datePicker';
import { device } from './device';
import { observeAppStatus, observeConnectivity } from './deviceStatus';
import { filePicker } from './filePicker';
import { fileSharer } from './fileSharer';
import { keychain } from './keychain';
import { mediaStore } from './mediaStore';
import { createNotifier } from './notifier';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import NativePrivacy from './specs/NativePrivacy';

/** The capabilities that need an account with a vendor. The entry point chooses them. */
type VendorServices = Pick<Platform, 'billing' | 'crashReporter' | 'googleAuthorizer'>;

export function createNativePlatform(vendorServices: VendorServices): Platform {
  return {
    ...vendorServices,
    appStatus: observeAppStatus(),
    appSwitcher: {
      setContentHidden: isHidden => NativePrivacy.setAppSwitcherContentHidden(isHidden),
    },
    audioRecorder,
    biometrics,
    clock: systemClock,
    databaseFiles,
    datePicker,
    device,
    filePicker,
    fileSharer,
    isOnline: observeConnectivity(),
    keychain,
    mediaStore,
    notifier: createNotifier(),
    permissions,
    photoPicker,
    storage: createAsyncStorage('crossrate'),
  };
}
