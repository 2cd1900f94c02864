// Runs an export and shows its state. It needs no navigator, so the error screen can use it too.

import { type ReactElement, useEffect } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import { exportBackup, type ExportResult } from '../../core/backup/exportBackup';
import { StorageFullError } from '../../core/storage/diskSpace';
import { getDataset } from '../../core/storage/records';
import { useAppCore } from '../../hooks/useAppCore';
import { useTask } from '../../hooks/useTask';
import { ExportFiles } from './ExportFiles';
import { useExportHistory } from './useExportHistory';

export function ExportFlow({ onClose }: { onClose: () => void }): ReactElement {
  const { services, repository } = useAppCore();
  const { lastExportText } = useExportHistory();
  const { state, startTask } = useTask<ExportResult>((_, options) =>
    exportBackup(services, getDataset(repository.records.getValue()), options),
  );
  useEffect(() => startTask(), [startTask]);

  return (
    <Screen>
      <Header
        title="Export all data"
        subtitle={lastExportText}
        leading={<IconButton icon="chevron-back" label="Back" onPress={onClose} />}
      />
      {state.status === 'succeeded' ? (
        <ExportFiles result={state.result} onConfirmed={onClose} />
      ) : (
        <ScreenScrollView>
          {state.status === 'failed' ? (
            <ExportFailure error={state.error} onRetry={() => startTask()} />
          ) : (
            <TaskProgress
              title="Preparing your export"
              message="Every record and photo goes in. Keep Vitrine open until it’s ready."
              icon="share-outline"
              progress={state.status === 'running' ? state.progress : undefined}
              onCancel={onClose}
            />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function ExportFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const isDiskFull = error instanceof StorageFullError;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tint="red"
      title={isDiskFull ? error.userMessage : 'Couldn’t create the export'}
      message={
        isDiskFull
          ? 'An export needs a little more room than your photos take. Free up some space, then try again.'
          : 'Your records haven’t changed. Try again.'
      }
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
