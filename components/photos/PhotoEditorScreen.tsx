// The frame of an editor with photos. It hosts the camera, and Save waits for photos in progress.

import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { PhotoAttachments } from '../../core/photos/PhotoAttachments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Editor } from '../../hooks/useEditor';
import { useObservable } from '../../hooks/useObservable';
import { useToast } from '../../hooks/useToast';
import { EditorScreen } from '../form/EditorScreen';
import { CameraOverlay } from './CameraOverlay';

interface PhotoEditorScreenProps<Values extends FieldValues, Output> {
  editor: Editor<Values, Output>;
  attachments: PhotoAttachments;
  title: string;
  /** Marks changes that neither the form nor `attachments` shows. */
  hasChanges?: boolean;
  children: ReactNode;
}

export function PhotoEditorScreen<Values extends FieldValues, Output>({
  editor,
  attachments,
  title,
  hasChanges = false,
  children,
}: PhotoEditorScreenProps<Values, Output>): ReactElement {
  const cameraKind = useObservable(attachments.cameraKind);
  const hasPhotoChanges = useObservable(attachments.hasChanges);
  const { isWaiting, submitAfterIntake } = useDeferredSubmit(attachments, editor.submitForm);

  return (
    <>
      <View style={{ flex: 1 }} aria-hidden={cameraKind !== null} collapsable={false}>
        <EditorScreen
          editor={{ ...editor, submitForm: submitAfterIntake }}
          title={title}
          submitLabel={isWaiting ? 'Saving…' : 'Save'}
          hasChanges={hasChanges || hasPhotoChanges}
        >
          {children}
        </EditorScreen>
      </View>
      {cameraKind && <CameraOverlay attachments={attachments} kind={cameraKind} />}
    </>
  );
}

/** Defers `submitForm` until no photo is being processed. */
function useDeferredSubmit(
  attachments: PhotoAttachments,
  submitForm: () => void,
): { isWaiting: boolean; submitAfterIntake: () => Promise<void> } {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isWaiting, setIsWaiting] = useState(false);

  async function submitAfterIntake(): Promise<void> {
    if (isWaiting) return;
    if (!attachments.isProcessing()) return submitForm();
    setIsWaiting(true);
    // An attempt to leave cancels the save, which would otherwise run behind the discard question.
    let isCancelled = false;
    const unsubscribe = navigation.addListener('beforeRemove', () => {
      isCancelled = true;
      setIsWaiting(false);
    });
    const hasSucceeded = await attachments.waitUntilIdle();
    unsubscribe();
    if (isCancelled) return;
    setIsWaiting(false);
    if (hasSucceeded) submitForm();
    else showToast({ message: 'Not saved yet. A photo couldn’t be added.', isError: true });
  }

  return { isWaiting, submitAfterIntake };
}
