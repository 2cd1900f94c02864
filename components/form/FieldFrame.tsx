// The label, error and layout of one field in a group.

import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Pressable } from 'react-native';
import { View, XStack } from 'tamagui';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

/** The props that bind a field to a form. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The visible label and the accessible name. */
  label: string;
}

interface FieldFrameProps {
  label: string;
  errorMessage?: string;
  trailing?: ReactNode;
  /** Extends the touch target of the input to the whole frame. */
  onPress?: () => void;
  children: ReactNode;
}

export function FieldFrame({
  label,
  errorMessage,
  trailing,
  onPress,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  const content = (
    <XStack
      minHeight={56}
      paddingLeft={16}
      paddingRight={trailing ? 8 : 16}
      gap={4}
      alignItems="center"
      backgroundColor={errorMessage ? '$redSoft' : undefined}
    >
      <View flex={1} paddingVertical={8} gap={1}>
        <Text fontSize={12} lineHeight={16} isSecondary aria-hidden>
          {label}
        </Text>
        {children}
        {errorMessage !== undefined && (
          <Text role="alert" variant="caption" color="$red">
            {errorMessage}
          </Text>
        )}
      </View>
      {trailing}
    </XStack>
  );
  if (!onPress) return content;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
      {content}
    </Pressable>
  );
}
