import { accept, refuse } from '../models/outcome';
import { assemble, decodeHead, decodeRows, isNewerFormat } from './format';
import { HEAD, keysUnder, removeKeys, SET_ASIDE } from './keys';
import type { Outcome } from '../models/outcome';
import type { LoadTrouble, SavedData } from '../models/savedData';
import type { Page } from './format';
import type { KeyValueStore } from './keys';

export type Copy = {
  data: SavedData;
  pages: Page[];
  revision: number;
  headText: string;
};

type Draft = Pick<Copy, 'pages' | 'headText'> & {
  textOf: (page: Page) => string;
};

export async function readCopy(
  store: KeyValueStore,
  prefix: string,
): Promise<Outcome<Copy, LoadTrouble | 'absent'>> {
  // Names the step that is under way, for the catch below.
  let trouble: LoadTrouble = 'unreadable';
  try {
    const headText = await store.getItem(prefix + HEAD);
    if (headText === null) return refuse('absent');

    trouble = 'damaged';
    if (isNewerFormat(headText)) return refuse('newer');
    const head = decodeHead(headText);

    trouble = 'unreadable';
    const keys = head.pages.map(({ name }) => prefix + name);
    const texts = new Map(keys.length > 0 ? await store.multiGet(keys) : []);

    trouble = 'damaged';
    const pages = head.pages.map(({ list, name }) => ({
      list,
      name,
      rows: decodeRows(list, texts.get(prefix + name) ?? ''),
    }));
    const { revision } = head;
    return accept({ data: assemble(head, pages), pages, revision, headText });
  } catch {
    return refuse(trouble);
  }
}

/**
 * Pages go under fresh keys, and the single write of the head switches to
 * them. A kill at any point leaves the old copy or the new one whole.
 */
export async function writeCopy(
  store: KeyValueStore,
  prefix: string,
  { pages, headText, textOf }: Draft,
  alreadyWritten: Page[],
): Promise<void> {
  const written = new Set(alreadyWritten);
  const present = new Set(await keysUnder(store, prefix));
  const due = pages
    .filter(page => !written.has(page) || !present.has(prefix + page.name))
    .map((page): [string, string] => [prefix + page.name, textOf(page)]);
  if (due.length > 0) await store.multiSet(due);
  await store.setItem(prefix + HEAD, headText);

  present.delete(prefix + HEAD);
  pages.forEach(({ name }) => present.delete(prefix + name));
  await removeKeys(store, [...present]);
}

/** Moves a copy's bytes, unchanged, to where no save will touch them. */
export async function setCopyAside(
  store: KeyValueStore,
  prefix: string,
): Promise<void> {
  const keys = await keysUnder(store, prefix);
  if (keys.length === 0) return;
  const folder = `${SET_ASIDE}${(await keysUnder(store, SET_ASIDE)).length}/`;
  const entries = await store.multiGet(keys);
  await store.multiSet(
    entries.map(([key, text]) => [folder + key, text ?? '']),
  );
  // Without its head a copy is gone at once, rather than damaged for a while.
  await removeKeys(store, [prefix + HEAD]);
  await removeKeys(store, keys);
}
