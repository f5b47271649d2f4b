import {
  ENTITLEMENT,
  ERASING,
  keysUnder,
  MAIN_COPY,
  removeKeys,
  SET_ASIDE,
  SPARE_COPY,
} from './keys';
import type { KeyValueStore } from './keys';

/** The one write of the mark decides it: after a kill, the next launch goes on. */
export default async function eraseEverything(
  store: KeyValueStore,
): Promise<void> {
  // A full disk refuses the mark, and must not stand in the way of deleting.
  await store.setItem(ERASING, 'yes').catch(() => undefined);
  await removeKeys(
    store,
    await keysUnder(store, MAIN_COPY, SPARE_COPY, SET_ASIDE, ENTITLEMENT),
  );
  await removeKeys(store, [ERASING]);
}
