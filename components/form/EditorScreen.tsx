// The frame of an editor: Cancel and Save, the save error, and the question before discarding.

import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { View } from 'tamagui';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { Editor } from '../../hooks/useEditor';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Header } from '../Header';
import { Screen, useContentStyle } from '../Screen';

interface DiscardGuardProps<Values extends FieldValues, Output> {
  editor: Editor<Values, Output>;
  /** Marks changes that the form's own state does not show, such as a restored draft. */
  hasChanges?: boolean;
}

interface EditorScreenProps<Values extends FieldValues, Output> extends DiscardGuardProps<
  Values,
  Output
> {
  title: string;
  submitLabel?: string;
  /** An `EditorScrollView`, or a list that scrolls itself. */
  children: ReactNode;
}

export function EditorScreen<Values extends FieldValues, Output>({
  editor,
  hasChanges,
  title,
  submitLabel = 'Save',
  children,
}: EditorScreenProps<Values, Output>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <DiscardGuard editor={editor} hasChanges={hasChanges} />
      <Header
        title={title}
        leading={
          <Button label="Cancel" variant="plain" isCompact onPress={() => navigation.goBack()} />
        }
        trailing={<Button label={submitLabel} isCompact onPress={editor.submitForm} />}
      />
      {editor.errorMessage !== undefined && (
        <View paddingHorizontal="$screen" paddingBottom={12}>
          <Banner tint="red" title={editor.errorMessage} />
        </View>
      )}
      {children}
    </Screen>
  );
}

/** Leaves room for a field's error message between the caret and the keyboard. */
const KEYBOARD_GAP = 56;

export function EditorScrollView({
  ref,
  children,
}: {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={useContentStyle()}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A component of its own, so that the first keystroke does not re-render the whole form. */
function DiscardGuard<Values extends FieldValues, Output>({
  editor: { control, isBusyRef },
  hasChanges = false,
}: DiscardGuardProps<Values, Output>): null {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { isDirty } = useFormState({ control });

  usePreventRemove(isDirty || hasChanges, async ({ data: { action } }) => {
    const canLeave =
      isBusyRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });

  return null;
}
