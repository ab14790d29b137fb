import type { Observable } from '../domain/emitter';
import type { AppSwitcher } from './AppSwitcher';
import type { AudioRecorder } from './AudioRecorder';
import type { Billing } from './Billing';
import type { Biometrics } from './Biometrics';
import type { Clock } from './Clock';
import type { CrashReporter } from './CrashReporter';
import type { DatePicker } from './DatePicker';
import type { Device } from './Device';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { GoogleAuthorizer } from './GoogleAuthorizer';
import type { Keychain } from './Keychain';
import type { KeyValueStorage } from './KeyValueStorage';
import type { MediaStore } from './MediaStore';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { PhotoPicker } from './PhotoPicker';
import type { SqlDatabaseFiles } from './SqlDatabase';

/** `inactive` is a transition, the app switcher or a system prompt over the app. */
export type AppStatus = 'active' | 'inactive' | 'background';

/** Every device capability. An entry point passes in the native adapters or stand-ins. */
export interface Platform {
  appStatus: Observable<AppStatus>;
  appSwitcher: AppSwitcher;
  audioRecorder: AudioRecorder;
  billing: Billing;
  biometrics: Biometrics;
  clock: Clock;
  crashReporter: CrashReporter;
  databaseFiles: SqlDatabaseFiles;
  datePicker: DatePicker;
  device: Device;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  googleAuthorizer: GoogleAuthorizer;
  isOnline: Observable<boolean>;
  keychain: Keychain;
  mediaStore: MediaStore;
  notifier: Notifier;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  storage: KeyValueStorage;
}
