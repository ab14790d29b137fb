import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `apiKey` for later launches and resolves once the native Bugsnag client has started. */
  enableCrashReports(apiKey: string): Promise<void>;
  /** Removes the stored key. A running client then discards every report. */
  disableCrashReports(): void;
  /** Has an effect on Android only. */
  setAppSwitcherContentHidden(isHidden: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePrivacy');
