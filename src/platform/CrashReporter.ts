export interface CrashReporter {
  reportError(error: unknown): void;
  /**
   * No report is sent until this is called with true. The choice persists across launches, so it
   * also governs native crashes that occur before JavaScript starts.
   */
  setEnabled(isEnabled: boolean): void;
}
