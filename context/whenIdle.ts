import { startTransition } from 'react';

const QUIET_MILLISECONDS = 200;

/**
 * Makes a state change that nobody waits for, a little after the next frame and
 * behind any tap. Returns the function that calls it off.
 */
export default function whenIdle(change: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(() => startTransition(change), QUIET_MILLISECONDS);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
