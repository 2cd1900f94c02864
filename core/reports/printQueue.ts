// Serializes the calls to a printer. Concurrent calls hang on Android, and any call may never settle.

import type { Printer, PrintRequest } from '../../services/printer';
import {
  awaitWithTimeout,
  createSerialQueue,
  type SerialQueue,
  throwIfAborted,
} from '../../utils/async';

export const PRINT_TIMEOUT_MS = 60_000;

const queueByPrinter = new WeakMap<Printer, SerialQueue>();

/**
 * Prints once earlier calls have settled or timed out. `createRequest` runs only then, so a waiting
 * call holds no HTML in memory.
 */
export function enqueuePrint(
  printer: Printer,
  createRequest: () => Promise<PrintRequest>,
  signal: AbortSignal | undefined,
): Promise<void> {
  const enqueueTask = queueByPrinter.get(printer) ?? createSerialQueue();
  queueByPrinter.set(printer, enqueueTask);
  return enqueueTask(async () => {
    throwIfAborted(signal);
    const request = await createRequest();
    throwIfAborted(signal);
    await awaitWithTimeout(printer.printToFile(request), PRINT_TIMEOUT_MS);
  });
}
