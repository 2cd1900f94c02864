// Explains why the store could not be opened. It writes to the store only after a confirmation.

import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { getUserMessage } from '../../core/errors';
import type { LaunchFailure } from '../../core/launch';
import { copyDamagedStore, resetDamagedStore } from '../../core/storage/damagedStore';
import { EXPORT_DIRECTORY } from '../../core/storage/temporaryFiles';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useServices } from '../../hooks/useServices';
import { useShareFile } from '../../hooks/useShareFile';
import { useToast } from '../../hooks/useToast';
import { RecoveryLayout } from './RecoveryLayout';

const STATES: Record<LaunchFailure, Omit<ComponentProps<typeof RecoveryLayout>, 'children'>> = {
  unreadableStore: {
    icon: 'alert-circle-outline',
    tint: 'red',
    title: 'Vitrine can’t read your records',
    message:
      'The data on this phone is damaged. Nothing has been changed or deleted. If you have an export, start over and import it.',
  },
  newerSchema: {
    icon: 'arrow-up-circle-outline',
    tint: 'blue',
    title: 'Update Vitrine to continue',
    message:
      'Your records were saved by a newer version of Vitrine. They’re untouched, and will open once you update. Don’t delete the app: that deletes them too.',
  },
  storageFull: {
    icon: 'server-outline',
    tint: 'red',
    title: 'Not enough storage',
    message:
      'Vitrine needs some free space to open. Free some up, but don’t delete Vitrine: that deletes your records too.',
  },
};

interface LaunchFailureScreenProps {
  failure: LaunchFailure;
  /** Returns whether the store opened. */
  onRetry: () => boolean;
}

export function LaunchFailureScreen({ failure, onRetry }: LaunchFailureScreenProps): ReactElement {
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const shareFile = useShareFile();
  const showToast = useToast();

  function retryLaunch(): void {
    if (!onRetry()) showToast({ message: 'Your records still can’t be opened.', isError: true });
  }

  function showError(error: unknown): void {
    showToast({ message: getUserMessage(error), isError: true });
  }

  async function shareDamagedData(): Promise<void> {
    await shareFile(copyDamagedStore(services, EXPORT_DIRECTORY), 'json');
  }

  async function startOver(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Start over with no records?',
      message: 'The damaged data is set aside on this phone. You can then import an export.',
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    resetDamagedStore(services);
    retryLaunch();
  }

  return (
    <RecoveryLayout {...STATES[failure]}>
      <Button label="Try again" onPress={retryLaunch} />
      {failure === 'unreadableStore' && (
        <>
          <Button
            label="Save the damaged data"
            variant="secondary"
            onPress={() => void shareDamagedData().catch(showError)}
          />
          <Button
            label="Start over"
            variant="link"
            isCompact
            onPress={() => void startOver().catch(showError)}
          />
        </>
      )}
    </RecoveryLayout>
  );
}
