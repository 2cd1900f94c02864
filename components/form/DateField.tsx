// A form field whose value is date text, which is typed or picked.

import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useFormatter } from '../../hooks/useAppCore';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { CalendarDate } from '../../utils/calendarDates';
import { parseDate } from '../../utils/dateParsing';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import type { FieldProps } from './FieldFrame';
import { InputField } from './InputField';

const MAX_CHIP_FONT_SCALE = 1.3;

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Lets the picker offer future dates, as a due date needs. */
  allowsFuture?: boolean;
  placeholder?: string;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  allowsFuture = false,
  placeholder = 'Day, month or year',
}: DateFieldProps<Values, Output>): ReactElement {
  const { DateInput } = useServices();
  const formatter = useFormatter();
  const colors = useColors();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const parsed = parseDate(value, formatter.dayMonthOrder);

  // With large text, the chip would hide the end of a date.
  const hasRoomForChip = value === '' || fontScale <= MAX_CHIP_FONT_SCALE;
  const offersToday = hasRoomForChip && value !== formatter.formatDate(today);

  function setDate(date: CalendarDate): void {
    onChange(formatter.formatDate(date));
  }

  // Spells out the month, so the user sees how "3/4/2021" was read.
  function normalizeInput(): void {
    if (parsed.isValid) setDate(parsed.date);
    onBlur();
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <InputField
        ref={ref}
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsPickerOpen(false)}
        onBlur={normalizeInput}
        autoCorrect={false}
        errorMessage={error?.message}
        trailing={
          <>
            {offersToday && <Chip label="Today" background="fill" onPress={() => setDate(today)} />}
            <IconButton
              icon={isPickerOpen ? 'chevron-up' : 'calendar-outline'}
              label={isPickerOpen ? 'Close calendar' : 'Open calendar'}
              background={null}
              color="textSecondary"
              onPress={togglePicker}
            />
          </>
        }
      />
      {isPickerOpen && (
        <DateInput
          initialDate={parsed.isValid ? parsed.date : today}
          maximumDate={allowsFuture ? undefined : today}
          accentColor={colors.accent}
          onSelect={(date, isFinal) => {
            setDate(date);
            if (isFinal) setIsPickerOpen(false);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
