// Imports a JSON export: choose the files, review them, then merge or replace.

import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import type { Backup } from '../../core/backup/assembleBackup';
import { BackupFileError } from '../../core/backup/errors';
import { readBackup } from '../../core/backup/readBackup';
import { getUserMessage } from '../../core/errors';
import { StorageFullError } from '../../core/storage/diskSpace';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import type { PickedDocument } from '../../services/documentPicker';
import { ImportFlow } from './ImportFlow';

export function ImportScreen(): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const { state, startTask, resetTask } = useTask<Backup, PickedDocument[]>((documents, options) =>
    readBackup(services, documents, options),
  );

  async function chooseFiles(): Promise<void> {
    setIsPicking(true);
    try {
      const documents = await services.documentPicker.pickDocuments({ allowsMultiple: true });
      if (documents.length > 0) startTask(documents);
    } catch {
      showToast({ message: 'Couldn’t open the file. Check your free space.', isError: true });
    } finally {
      setIsPicking(false);
    }
  }

  if (state.status === 'succeeded') {
    return <ImportFlow backup={state.result} onChooseAgain={resetTask} />;
  }

  const chooseButton = (
    <Button label="Choose file" isBusy={isPicking} onPress={() => void chooseFiles()} />
  );
  return (
    <Screen>
      <Header title="Import from JSON" />
      <ScreenScrollView>
        {state.status === 'idle' && (
          <EmptyState
            icon="download-outline"
            title="Restore from an export"
            message="Choose a file made with “Export all data”. If it came in parts, select them all. Nothing changes until you’ve seen what’s inside."
          >
            {chooseButton}
          </EmptyState>
        )}
        {state.status === 'running' && (
          <TaskProgress
            title="Checking your export"
            message="Vitrine reads every record and photo before it changes anything."
            icon="search-outline"
            progress={state.progress}
            onCancel={resetTask}
          />
        )}
        {state.status === 'failed' && (
          <ReadingFailure error={state.error}>{chooseButton}</ReadingFailure>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function ReadingFailure({ error, children }: { error: Error; children: ReactNode }): ReactElement {
  let message = 'Nothing was changed. Choose the file again.';
  if (error instanceof BackupFileError) message = error.detail;
  if (error instanceof StorageFullError) {
    message = 'Nothing was changed. Free up some space, then choose the file again.';
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tint="red"
      title={getUserMessage(error, 'Couldn’t read the file')}
      message={message}
    >
      {children}
    </EmptyState>
  );
}
