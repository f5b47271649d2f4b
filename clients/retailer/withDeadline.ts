import LookupError from './LookupError';
import { LOOKUP_TIMEOUT_MS } from './limits';
import type { LookupFailure } from './LookupError';

export type RunningLookup = {
  /** Aborted once the lookup has failed, so that its work can end. */
  signal: AbortSignal;
  stop: (reason: LookupFailure) => void;
};

/** Runs a lookup until it ends, times out, or the caller cancels it. */
export default async function withDeadline<Result>(
  work: (lookup: RunningLookup) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  if (callerSignal?.aborted) throw new LookupError('cancelled');

  const controller = new AbortController();
  let stop: RunningLookup['stop'] = () => {};
  const stopped = new Promise<never>((_resolve, reject) => {
    stop = reason => {
      reject(new LookupError(reason));
      controller.abort();
    };
  });
  const cancel = (): void => stop('cancelled');
  const timer = setTimeout(() => stop('timeout'), LOOKUP_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', cancel);
  try {
    return await Promise.race([
      stopped,
      work({ signal: controller.signal, stop }),
    ]);
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', cancel);
  }
}
