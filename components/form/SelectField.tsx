// A form field whose value is chosen in a sheet.

import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'tamagui';

import { Icon } from '../Icon';
import { type Option, OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SelectOptions<Value> {
  options: readonly Option<Value>[];
  /** Shows while no option has the field's value. */
  placeholder?: string;
  /** Adds search to the sheet. */
  searchLabel?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FieldProps<Values, Output> & SelectOptions<string | null>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Select
      {...selectProps}
      selectedValue={value}
      onSelect={onChange}
      errorMessage={error?.message}
    />
  );
}

interface SelectProps<Value> extends SelectOptions<Value> {
  label: string;
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  errorMessage?: string;
}

/** The same control without a form. */
export function Select<Value extends string | number | null>({
  label,
  placeholder = 'Choose',
  errorMessage,
  ...listProps
}: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = listProps.options.find(
    ({ value }) => value === listProps.selectedValue,
  )?.label;
  const chevron = (
    <View paddingHorizontal={12}>
      <Icon name="chevron-down" size={18} color="textSecondary" />
    </View>
  );

  return (
    <>
      <Touchable
        aria-label={`${label}, ${selectedLabel ?? placeholder}`}
        accessibilityHint={errorMessage}
        onPress={() => setIsOpen(true)}
      >
        <FieldFrame label={label} errorMessage={errorMessage} trailing={chevron}>
          <Text fontSize={16} lineHeight={23} isSecondary={selectedLabel === undefined}>
            {selectedLabel ?? placeholder}
          </Text>
        </FieldFrame>
      </Touchable>
      <OptionSheet {...listProps} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
