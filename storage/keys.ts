import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'multiGet' | 'multiSet' | 'multiRemove' | 'getAllKeys'
>;

/** Prefixes of the two whole copies. Each holds a head and its pages. */
export const MAIN_COPY = 'hours/main/';
export const SPARE_COPY = 'hours/spare/';
export const HEAD = 'head';

/** The prefix of bytes that did not open, which only Delete all data removes. */
export const SET_ASIDE = 'hours/set-aside/';

export const ENTITLEMENT = 'hours/entitlement';

export async function keysUnder(
  store: KeyValueStore,
  prefix: string,
): Promise<string[]> {
  return (await store.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** AsyncStorage throws on an empty list of keys. */
export async function removeKeys(
  store: KeyValueStore,
  keys: string[],
): Promise<void> {
  if (keys.length > 0) await store.multiRemove(keys);
}
