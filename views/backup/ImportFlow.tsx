// Commits a validated backup after its review, and shows the outcome.

import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { BottomBar, Screen, ScreenScrollView } from '../../components/Screen';
import type { Backup } from '../../core/backup/assembleBackup';
import { importBackup, type ImportMode, previewImport } from '../../core/backup/importBackup';
import { discardBackup } from '../../core/backup/readBackup';
import { getUserMessage } from '../../core/errors';
import { useAppCore } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { ImportReview } from './ImportReview';

interface ImportFlowProps {
  backup: Backup;
  onChooseAgain: () => void;
}

export function ImportFlow({ backup, onChooseAgain }: ImportFlowProps): ReactElement {
  const core = useAppCore();
  const { files, system } = core.services;
  const navigation = useAppNavigation();
  const [records] = useState(core.repository.records.getValue);
  const [preview] = useState(() => previewImport(records, files, backup));
  const commitRef = useRef<Promise<void>>(undefined);

  const mutation = useMutation({
    mutationFn: (mode: ImportMode) => (commitRef.current = importBackup(core, backup, mode)),
    onSuccess: system.playHaptic,
  });
  usePreventRemove(mutation.isPending, () => {});

  // A running commit still needs the staged files.
  useEffect(
    () => () =>
      void Promise.allSettled([commitRef.current]).then(() => discardBackup(files, backup)),
    [files, backup],
  );

  function finishImport(): void {
    if (records.settings.onboarded) navigation.goBack();
    else navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'RestoreChecklist' }] });
  }
  useHardwareBack(mutation.isSuccess, finishImport);

  if (mutation.isSuccess) {
    const { items, photos } = preview.dataset;
    const { formatCount } = core.formatter;
    return (
      <Screen>
        <Header title="Import from JSON" leading={null} />
        <ScreenScrollView>
          <EmptyState
            icon="checkmark"
            tint="green"
            title="Import complete"
            message={`${formatCount(items.length, 'item')} and ${formatCount(photos.length, 'photo')} imported.`}
          />
        </ScreenScrollView>
        <BottomBar>
          <Button label="Done" onPress={finishImport} />
        </BottomBar>
      </Screen>
    );
  }

  return (
    <Screen>
      <Header title="Import from JSON" />
      <ImportReview
        backup={backup}
        preview={preview}
        errorMessage={
          mutation.error ? getUserMessage(mutation.error, 'Couldn’t import') : undefined
        }
        isBusy={mutation.isPending}
        onImport={(mode) => mutation.mutateAsync(mode).catch(() => undefined)}
        onChooseAgain={onChooseAgain}
      />
    </Screen>
  );
}
