import * as z from 'zod/mini';
import { ledgerSchema } from '../models/ledger';
import { settingsSchema } from '../models/settings';
import type { SavedData } from '../models/savedData';

const FORMAT_VERSION = 1;

/** Far below Android's 2 MB a value, and quick to write after a tap. */
const ROWS_A_PAGE = 100;

const LISTS = ['items', 'history', 'sessions'] as const;

type List = (typeof LISTS)[number];

const headSchema = z.object({
  format: z.literal(FORMAT_VERSION),
  revision: z.int(),
  settings: settingsSchema,
  ledger: z.omit(ledgerSchema, { items: true, history: true, sessions: true }),
  pages: z.array(z.object({ list: z.enum(LISTS), name: z.string() })),
});

const versionSchema = z.object({ format: z.int() });

export type Head = z.infer<typeof headSchema>;

/** A run of rows that is stored under one key and never changed there. */
export type Page = { list: List; name: string; rows: unknown[] };

export function isNewerFormat(headText: string): boolean {
  return versionSchema.parse(JSON.parse(headText)).format > FORMAT_VERSION;
}

export function decodeHead(text: string): Head {
  return headSchema.parse(JSON.parse(text));
}

export function encodeHead(
  data: SavedData,
  pages: Page[],
  revision: number,
): string {
  const head: Head = { ...data, format: FORMAT_VERSION, revision, pages };
  return JSON.stringify(z.encode(headSchema, head));
}

const compiledSchemas: Partial<Record<List, z.ZodMiniType<unknown[]>>> = {};

/**
 * A compiled schema checks several times faster, which repays compiling it once
 * pages are full. Where code cannot be generated, zod returns the plain one.
 */
export function decodeRows(list: List, text: string): unknown[] {
  const rows: unknown = JSON.parse(text);
  const schema: z.ZodMiniType<unknown[]> = ledgerSchema.shape[list];
  if (Array.isArray(rows) && rows.length === ROWS_A_PAGE) {
    compiledSchemas[list] ??= z.compile(schema);
  }
  return (compiledSchemas[list] ?? schema).parse(rows);
}

/** Encoding checks the schema too, so nothing is written that would not open. */
export function encodeRows({ list, rows }: Page): string {
  const schema: z.ZodMiniType = ledgerSchema.shape[list];
  return JSON.stringify(z.encode(schema, rows));
}

/** Splits the lists into pages, and reuses each stored page that still holds. */
export function paginate(
  data: SavedData,
  stored: Page[],
  revision: number,
): Page[] {
  return LISTS.flatMap(list => {
    const all: unknown[] = data.ledger[list];
    const before = stored.filter(page => page.list === list);
    const length = Math.ceil(all.length / ROWS_A_PAGE);
    return Array.from({ length }, (_, index): Page => {
      const rows = all.slice(index * ROWS_A_PAGE, (index + 1) * ROWS_A_PAGE);
      const old = before[index];
      return old?.rows.length === rows.length &&
        rows.every((row, position) => row === old.rows[position])
        ? old
        : { list, name: `${list}-${index}-r${revision}`, rows };
    });
  });
}

export function assemble({ settings, ledger }: Head, pages: Page[]): SavedData {
  const rowsOf = <Name extends List>(list: Name) =>
    pages
      .filter(page => page.list === list)
      .flatMap(page => page.rows) as SavedData['ledger'][Name];
  return {
    settings,
    ledger: {
      ...ledger,
      items: rowsOf('items'),
      history: rowsOf('history'),
      sessions: rowsOf('sessions'),
    },
  };
}
