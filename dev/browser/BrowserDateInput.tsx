// Stands in for the native date picker with the browser's date input.

import type { ReactElement } from 'react';

import type { DateInputProps } from '../../services/dateInput';
import { getLocalDate, getLocalNoon, isCalendarDate } from '../../utils/calendarDates';

export function BrowserDateInput({
  initialDate,
  maximumDate,
  onSelect,
}: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={getLocalDate(getLocalNoon(initialDate))}
      max={maximumDate}
      onChange={({ target }) => isCalendarDate(target.value) && onSelect(target.value, false)}
      style={{ margin: '0 16px 12px', padding: 10, font: '16px Inter-Regular' }}
    />
  );
}
