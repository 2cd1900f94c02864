// A labelled text input, on which the text, amount and date fields are built.

import { type ReactElement, type ReactNode, useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Input, type InputProps } from '../Input';
import { FieldFrame } from './FieldFrame';

export interface InputFieldProps extends InputProps {
  label: string;
  errorMessage?: string;
  trailing?: ReactNode;
}

export function InputField({
  label,
  errorMessage,
  trailing,
  ref,
  ...inputProps
}: InputFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  // The form focuses its first invalid field through `ref`, which scrolls it into view.
  useImperativeHandle(ref, () => inputRef.current as TextInput);

  const returnKeyProps: InputProps = inputProps.multiline
    ? { scrollEnabled: false, textAlignVertical: 'top' }
    : {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };

  return (
    <FieldFrame
      label={label}
      errorMessage={errorMessage}
      trailing={trailing}
      onPress={() => inputRef.current?.focus()}
    >
      <Input
        ref={inputRef}
        aria-label={label}
        accessibilityHint={errorMessage}
        style={{ minHeight: inputProps.multiline ? 66 : 23 }}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}
