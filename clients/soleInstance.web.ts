import type { ClaimStorage } from './soleInstance';

/** Two tabs would overwrite each other's saves, so the newest takes over. */
const claimStorage: ClaimStorage = onLost =>
  new Promise(claimed => {
    // Browsers offer locks on https and localhost only.
    if (!navigator.locks) {
      claimed();
      return;
    }
    const holdForGood = (): Promise<never> =>
      new Promise(() => {
        claimed();
      });
    navigator.locks
      .request('hours/storage', { steal: true }, holdForGood)
      .catch(onLost);
  });

export default claimStorage;
