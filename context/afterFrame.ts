type Deferred = {
  /** Any number of requests before the next frame lead to one run. */
  request: () => void;
  /** Runs at once, if a request is waiting. */
  flush: () => void;
  cancel: () => void;
};

/** Keeps work out of the frame that answers a tap. */
export default function afterFrame(
  work: () => void,
  delayMilliseconds = 0,
): Deferred {
  let cancelWaiting: (() => void) | null = null;

  function cancel(): void {
    cancelWaiting?.();
    cancelWaiting = null;
  }

  function flush(): void {
    if (!cancelWaiting) return;
    cancel();
    work();
  }

  function request(): void {
    if (cancelWaiting) return;
    // A frame callback comes before the paint, and its timeout after.
    const frame = requestAnimationFrame(() => {
      const timeout = setTimeout(flush, delayMilliseconds);
      cancelWaiting = () => clearTimeout(timeout);
    });
    cancelWaiting = () => cancelAnimationFrame(frame);
  }

  return { request, flush, cancel };
}
