import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** `YYYY-MM-DD`. */
  date: string;
  /** BCP 47 tag. */
  locale: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** An `inline` picker is rendered inside a sheet; a `dialog` picker presents itself on mount. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}
