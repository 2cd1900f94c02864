// Timeouts, cancellation and scheduling for asynchronous work.

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not settle within timeoutMs ${timeoutMs}`);
  }
}

export class AbortError extends Error {
  constructor() {
    super('Operation was aborted through its signal');
  }
}

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** The options of a long task that reports progress and can be cancelled. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** Settles as `promise` does, or rejects with `TimeoutError` after `timeoutMs`. */
export function awaitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

/** Resolves in a later macrotask, so that pending touches and renders run first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export type SerialQueue = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
