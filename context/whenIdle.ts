import { startTransition } from 'react';
import afterFrame from './afterFrame';

const QUIET_MILLISECONDS = 200;

/**
 * Makes a state change that nobody waits for, a little after the next frame and
 * behind any tap. Returns the function that calls it off.
 */
export default function whenIdle(change: () => void): () => void {
  const waiting = afterFrame(() => startTransition(change), QUIET_MILLISECONDS);
  waiting.request();
  return waiting.cancel;
}
