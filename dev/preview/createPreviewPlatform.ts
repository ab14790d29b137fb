import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { systemClock } from '../../src/platform/Clock';
import type { AppStatus, Platform } from '../../src/platform/Platform';
import { createObservable } from '../../src/domain/emitter';
import { blockRequestsWhileOffline, isOnline } from './standIns/connectivity';
import { databaseFiles } from './standIns/databaseFiles';
import { datePicker } from './standIns/datePicker';
import { device } from './standIns/device';
import { filePicker } from './standIns/filePicker';
import { fileSharer } from './standIns/fileSharer';
import { notifier } from './standIns/notifier';

export const appStatus = createObservable<AppStatus>('active');

/** The Auth emulator accepts the JSON claims in place of a signed Google ID token. */
const GOOGLE_CLAIMS = { sub: 'google-user', email: 'google@example.com', email_verified: true };

export function createPreviewPlatform(): Platform {
  blockRequestsWhileOffline();
  return {
    appStatus,
    clock: systemClock,
    crashReporter: { reportError: error => console.error(error) },
    databaseFiles,
    datePicker,
    device,
    filePicker,
    fileSharer,
    googleAuthorizer: { requestIdToken: async () => JSON.stringify(GOOGLE_CLAIMS) },
    isOnline,
    notifier,
    storage: createAsyncStorage('crossrate'),
  };
}
