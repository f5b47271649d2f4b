import { readCopy, setCopyAside, writeCopy } from './copy';
import { encodeHead, encodeRows, paginate } from './format';
import {
  ENTITLEMENT,
  HEAD,
  keysUnder,
  MAIN_COPY,
  removeKeys,
  SET_ASIDE,
  SPARE_COPY,
} from './keys';
import type { LoadTrouble, SavedData } from '../models/savedData';
import type { Page } from './format';
import type { KeyValueStore } from './keys';

export type Loaded =
  | { kind: 'empty' }
  | { kind: 'opened'; data: SavedData; spareIsBehind: boolean }
  | { kind: 'blocked'; trouble: LoadTrouble; lastGood: SavedData | null };

export type Archive = {
  load: () => Promise<Loaded>;
  /** One at a time: the caller waits for each save before the next. */
  save: (data: SavedData) => Promise<void>;
  /** Makes room for saving after a blocked load, and keeps the bytes. */
  setAside: (options: { keepSpare: boolean }) => Promise<void>;
  /** Removes all that a save does not replace. */
  removeExtras: () => Promise<void>;
};

export default function createArchive(store: KeyValueStore): Archive {
  let stored: Page[] = [];
  let revision = 0;

  async function load(): Promise<Loaded> {
    const main = await readCopy(store, MAIN_COPY);
    if (main.ok) {
      ({ pages: stored, revision } = main.value);
      const spareHead = await store
        .getItem(SPARE_COPY + HEAD)
        .catch(() => null);
      const spareIsBehind = spareHead !== main.value.headText;
      return { kind: 'opened', data: main.value.data, spareIsBehind };
    }

    const spare = await readCopy(store, SPARE_COPY);
    const { problem } = main;
    if (problem === 'absent' && !spare.ok && spare.problem === 'absent') {
      return { kind: 'empty' };
    }
    stored = spare.ok ? spare.value.pages : [];
    revision = spare.ok ? spare.value.revision : 0;
    return {
      kind: 'blocked',
      trouble: problem === 'absent' ? 'damaged' : problem,
      lastGood: spare.ok ? spare.value.data : null,
    };
  }

  async function save(data: SavedData): Promise<void> {
    // A failed save uses up its revision too, since its head may have landed.
    revision += 1;
    const pages = paginate(data, stored, revision);
    const copy = { pages, headText: encodeHead(data, pages, revision) };
    const known = new Set(stored);
    const freshTexts = new Map(
      pages
        .filter(page => !known.has(page))
        .map(page => [page, encodeRows(page)]),
    );
    await writeCopy(store, MAIN_COPY, copy, freshTexts);
    stored = pages;
    await writeCopy(store, SPARE_COPY, copy, freshTexts);
  }

  return {
    load,
    save,
    setAside: async ({ keepSpare }) => {
      await setCopyAside(store, MAIN_COPY);
      if (!keepSpare) await setCopyAside(store, SPARE_COPY);
    },
    removeExtras: async () =>
      removeKeys(store, [ENTITLEMENT, ...(await keysUnder(store, SET_ASIDE))]),
  };
}
