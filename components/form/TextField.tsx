// A form field whose value is text.

import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from './FieldFrame';
import { InputField, type InputFieldProps } from './InputField';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & Omit<InputFieldProps, 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <InputField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error?.message}
      {...inputProps}
    />
  );
}
