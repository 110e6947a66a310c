import type { ComponentType } from 'react';

import type { Theme } from '@/lib/design/theme';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** Read in the device's time zone. */
  value: Date;
  uses24HourClock: boolean;
  theme: Theme;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DatePicker {
  /**
   * True if mounting `Picker` opens a system dialog, which ends with one call of `onChange` or
   * `onDismiss`. Otherwise it is a view that reports each change, and the app supplies the frame.
   */
  isSystemDialog: boolean;
  Picker: ComponentType<DatePickerProps>;
}
