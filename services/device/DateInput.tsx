// Adapts @react-native-community/datetimepicker.

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { MIN_YEAR } from '../../constants/limits';
import { getLocalDate, getLocalNoon } from '../../utils/calendarDates';
import type { DateInput, DateInputProps } from '../dateInput';

// Android's default minimum is the year 1900.
const MINIMUM_DATE = getLocalNoon(String(MIN_YEAR));

export const DeviceDateInput: DateInput = Platform.OS === 'android' ? DateDialog : InlineCalendar;

function InlineCalendar({
  initialDate,
  maximumDate,
  accentColor,
  onSelect,
}: DateInputProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(() => getLocalNoon(initialDate));
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={selectedDate}
      minimumDate={MINIMUM_DATE}
      maximumDate={maximumDate ? getLocalNoon(maximumDate) : undefined}
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
      // Scrolling the month and year wheels also reports a change, so the calendar stays open.
      onValueChange={(_event, date) => {
        setSelectedDate(date);
        onSelect(getLocalDate(date), false);
      }}
    />
  );
}

// The declarative Android component reopens its dialog whenever a callback changes.
function DateDialog({ initialDate, maximumDate, onSelect, onDismiss }: DateInputProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(initialDate),
      minimumDate: MINIMUM_DATE,
      maximumDate: maximumDate ? getLocalNoon(maximumDate) : undefined,
      onValueChange: (_event, date) => onSelect(getLocalDate(date), true),
      onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
