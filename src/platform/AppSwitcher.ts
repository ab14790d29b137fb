export interface AppSwitcher {
  /** Android takes its snapshot before React can cover the content, so the system must hide it. */
  setContentHidden(isHidden: boolean): void;
}
