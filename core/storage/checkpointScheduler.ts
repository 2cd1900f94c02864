// Runs checkpoints outside of any save.

import type { System } from '../../services/system';
import type { Unsubscribe } from '../../utils/observable';
import type { Repository } from './Repository';

/** Lets the screen transition that follows a save finish first. */
const CHECKPOINT_DELAY_MS = 2000;

export function startCheckpointScheduler(repository: Repository, system: System): Unsubscribe {
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function attemptCheckpoint(): void {
    try {
      repository.writeCheckpoint();
    } catch {
      // The log still holds every commit, and the next trigger tries again.
    }
  }

  function scheduleIfOverLimit(): void {
    clearTimeout(timerId);
    if (repository.isLogOverLimit()) timerId = setTimeout(attemptCheckpoint, CHECKPOINT_DELAY_MS);
  }

  scheduleIfOverLimit();
  const unsubscribeFromRecords = repository.records.subscribe(scheduleIfOverLimit);
  const unsubscribeFromLifecycle = system.subscribeToLifecycle((state) => {
    if (state === 'background' && repository.isBackgroundCheckpointDue()) attemptCheckpoint();
  });

  return () => {
    clearTimeout(timerId);
    unsubscribeFromRecords();
    unsubscribeFromLifecycle();
  };
}
