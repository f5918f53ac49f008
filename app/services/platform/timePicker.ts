import type {ComponentType} from 'react';

export interface TimeWheelProps {
  value: Date;
  onChange(value: Date): void;
}

/** The app puts `Wheel` in a dialog of its own, as on iOS. */
export interface InlineTimePicker {
  presentation: 'inline';
  Wheel: ComponentType<TimeWheelProps>;
}

/** The system shows the whole dialog, as on Android. */
export interface DialogTimePicker {
  presentation: 'dialog';
  /** Resolves to null if the user dismisses the dialog. */
  requestTime(initialTime: Date): Promise<Date | null>;
}

/** The system's control, which follows the phone's language, theme and 12 or 24-hour setting. */
export type SystemTimePicker = InlineTimePicker | DialogTimePicker;
