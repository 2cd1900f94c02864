// The platform's date picker.

import type { ComponentType } from 'react';

import type { CalendarDate } from '../utils/calendarDates';

/** Mounting the component opens the picker: inline on iOS, as a dialog on Android. */
export interface DateInputProps {
  initialDate: CalendarDate;
  maximumDate: CalendarDate | undefined;
  accentColor: string;
  /** `isFinal` is true if the picker closed itself with this choice. */
  onSelect: (date: CalendarDate, isFinal: boolean) => void;
  onDismiss: () => void;
}

export type DateInput = ComponentType<DateInputProps>;
