import Bugsnag, { type Event } from '@bugsnag/react-native';
import { getErrorCode } from '../domain/errors';
import type { CrashReporter } from '../platform/CrashReporter';
import NativePrivacy from './specs/NativePrivacy';

/** An error's message can quote an amount or a name, so a report has only its code and stack. */
function redactMessages(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = getErrorCode(event.originalError);
  }
}

/** Bugsnag is not started, natively or in JavaScript, until reports are first enabled. */
export function createCrashReporter(bugsnagApiKey: string): CrashReporter {
  let areReportsEnabled = false;

  async function startBugsnag(): Promise<void> {
    // The JavaScript client reads its configuration from the running native client.
    await NativePrivacy.enableCrashReports(bugsnagApiKey);
    if (!Bugsnag.isStarted()) {
      Bugsnag.start({
        onError(event) {
          redactMessages(event);
          return areReportsEnabled;
        },
      });
    }
  }

  return {
    reportError(error) {
      if (Bugsnag.isStarted()) {
        Bugsnag.notify(error instanceof Error ? error : new Error('A non-Error value was thrown'));
      }
    },
    setEnabled(isEnabled) {
      areReportsEnabled = isEnabled;
      if (isEnabled) {
        void startBugsnag();
      } else {
        NativePrivacy.disableCrashReports();
      }
    },
  };
}
