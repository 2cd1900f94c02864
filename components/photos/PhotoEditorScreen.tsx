// The frame of an editor with photos. It hosts the camera, and Save waits for photos in progress.

import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { PhotoAttachments } from '../../core/photos/PhotoAttachments';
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
  const showToast = useToast();
  const cameraKind = useObservable(attachments.cameraKind);
  const hasPhotoChanges = useObservable(attachments.hasChanges);
  const [isWaiting, setIsWaiting] = useState(false);

  async function submitAfterIntake(): Promise<void> {
    if (!attachments.isProcessing()) return editor.submitForm();
    setIsWaiting(true);
    const hasSucceeded = await attachments.waitUntilIdle();
    setIsWaiting(false);
    if (hasSucceeded) editor.submitForm();
    else showToast({ message: 'Not saved yet. A photo couldn’t be added.', isError: true });
  }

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
