// Processes a long list in batches, so that progress shows and Cancel responds.

import { type TaskOptions, throwIfAborted, yieldToEventLoop } from '../../utils/async';

const BATCH_SIZE = 200;

export async function processInBatches<Entry>(
  entries: readonly Entry[],
  processEntry: (entry: Entry) => void,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const totalCount = entries.length;
  for (let startIndex = 0; startIndex < totalCount; startIndex += BATCH_SIZE) {
    if (onProgress) {
      onProgress({ completedCount: startIndex, totalCount });
      await yieldToEventLoop();
    }
    throwIfAborted(signal);
    for (const entry of entries.slice(startIndex, startIndex + BATCH_SIZE)) processEntry(entry);
  }
}
