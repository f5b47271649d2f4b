import { readCopy, setCopyAside, writeCopy } from './copy';
import eraseEverything from './eraseEverything';
import { encodeHead, encodeRows, paginate } from './format';
import { ERASING, HEAD, isUnder, MAIN_COPY, SPARE_COPY } from './keys';
import type { LoadTrouble, SavedData } from '../models/savedData';
import type { Page } from './format';
import type { KeyValueStore } from './keys';

export type Loaded =
  | { kind: 'empty' }
  | { kind: 'halfErased' }
  /** Untidy data was left by an interrupted save, which the next completes. */
  | { kind: 'opened'; data: SavedData; isUntidy: boolean }
  | { kind: 'blocked'; trouble: LoadTrouble; lastGood: SavedData | null };

/** One call at a time: the caller waits for each before the next. */
export type Archive = {
  /** Writes nothing. */
  load: () => Promise<Loaded>;
  save: (data: SavedData) => Promise<void>;
  /** Makes room for saving after a blocked load, and keeps the bytes. */
  setAside: (options: { keepSpare: boolean }) => Promise<void>;
  erase: () => Promise<void>;
};

export default function createArchive(store: KeyValueStore): Archive {
  // The pages that each copy is known to hold. A key that merely has a page's
  // name may be left over from other data.
  let inMain: Page[] = [];
  let inSpare: Page[] = [];
  let revision = 0;

  async function load(): Promise<Loaded> {
    const [keys, spareHead, main] = await Promise.all([
      store.getAllKeys().catch((): string[] => []),
      store.getItem(SPARE_COPY + HEAD).catch(() => null),
      readCopy(store, MAIN_COPY),
    ]);
    inMain = [];
    inSpare = [];
    if (keys.includes(ERASING)) return { kind: 'halfErased' };

    if (main.ok) {
      const { data, pages, headText } = main.value;
      const copyKeys = keys.filter(isUnder(MAIN_COPY, SPARE_COPY));
      const isLevel = spareHead === headText;
      inMain = pages;
      if (isLevel) inSpare = pages;
      revision = main.value.revision;
      const isUntidy = !isLevel || copyKeys.length !== 2 * (pages.length + 1);
      return { kind: 'opened', data, isUntidy };
    }

    const spare = await readCopy(store, SPARE_COPY);
    if (spare.ok) {
      ({ pages: inSpare, revision } = spare.value);
      const trouble = main.problem === 'absent' ? 'damaged' : main.problem;
      return { kind: 'blocked', trouble, lastGood: spare.value.data };
    }
    const trouble = main.problem === 'absent' ? spare.problem : main.problem;
    return trouble === 'absent'
      ? { kind: 'empty' }
      : { kind: 'blocked', trouble, lastGood: null };
  }

  async function save(data: SavedData): Promise<void> {
    // A failed save uses up its revision too, since its head may have landed.
    revision += 1;
    // After a recovery only the spare has pages, and no room for a second set.
    const reusable = inMain.length > 0 ? inMain : inSpare;
    const pages = paginate(data, reusable, revision);
    const texts = new Map<Page, string>();
    const copy = {
      pages,
      headText: encodeHead(data, pages, revision),
      textOf: (page: Page) => {
        const text = texts.get(page) ?? encodeRows(page);
        texts.set(page, text);
        return text;
      },
    };
    await writeCopy(store, MAIN_COPY, copy, inMain);
    inMain = pages;
    await writeCopy(store, SPARE_COPY, copy, inSpare);
    inSpare = pages;
  }

  return {
    load,
    save,
    setAside: async ({ keepSpare }) => {
      await setCopyAside(store, MAIN_COPY);
      if (!keepSpare) await setCopyAside(store, SPARE_COPY);
    },
    erase: () => eraseEverything(store),
  };
}
