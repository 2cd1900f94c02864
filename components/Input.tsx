// A bare text input in the app's font and colors.

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, createContext, type ReactElement, type Ref, use } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../hooks/useColors';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** True inside a sheet, which rises with the keyboard only for the sheet library's own input. */
export const IsInSheetContext = createContext(false);

export function Input({ style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const NativeInput = (
    use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;

  return (
    <NativeInput
      placeholderTextColor={colors.textSecondary}
      // Android paints the selection opaque behind the text, and iOS uses the color for the caret.
      selectionColor={Platform.OS === 'android' ? colors.accentSoft : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      style={[
        {
          minWidth: 0,
          padding: 0,
          fontFamily: 'Inter-Regular',
          fontSize: 16,
          color: colors.text,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
