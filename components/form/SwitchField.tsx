// A form field whose value is a boolean.

import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '../Row';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  subtitle,
}: FieldProps<Values, Output> & { subtitle?: string }): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <SwitchRow title={label} subtitle={subtitle} isOn={value} onChange={onChange} />;
}
