import { Parser } from 'htmlparser2';
import { KEPT_ATTRIBUTES } from './element';
import { decoderFor } from './page';
import type { Pace } from './createPacer';
import type { Element } from './element';
import type { Page } from './page';

/** Asks for the raw text of the element just opened, given when it closes. */
export type AskText = (receive: (text: string) => void) => void;

type Visitor = (element: Element, askText: AskText) => void;

/** Gathers one kind of markup while the page is walked. */
export type Collector<Found> = { visit: Visitor; found: Found };

type TextRequest = {
  element: Element;
  firstPiece: number;
  receive: (text: string) => void;
};

/** About 2 ms of work for Hermes. */
const SLICE_BYTES = 16 * 1024;

/** More than any name or price, so a wrapper round half the page costs little. */
const MAX_PIECES = 1000;

function createParser(visitors: Visitor[]): Parser {
  let current: Element | null = null;
  let opened: Element | null = null;
  const requests: TextRequest[] = [];
  let pieces: string[] = [];

  const askText: AskText = receive => {
    if (!current) return;
    requests.push({ element: current, firstPiece: pieces.length, receive });
  };

  /** An element's attributes are complete once anything else arrives. */
  function visitOpened(): void {
    if (!opened) return;
    for (const visit of visitors) visit(opened, askText);
    opened = null;
  }

  return new Parser(
    {
      onopentagname(tag) {
        visitOpened();
        current = { tag, attributes: {}, parent: current };
        opened = current;
      },
      onattribute(name, value) {
        const kept = KEPT_ATTRIBUTES.get(name);
        if (kept && opened) opened.attributes[kept] ??= value;
      },
      ontext(text) {
        visitOpened();
        const request = requests[requests.length - 1];
        if (!request) return;
        const isCode = current?.tag === 'script' || current?.tag === 'style';
        if (!isCode || request.element === current) pieces.push(text);
      },
      onclosetag() {
        visitOpened();
        let request = requests[requests.length - 1];
        while (request?.element === current) {
          const { firstPiece, receive } = request;
          receive(pieces.slice(firstPiece, firstPiece + MAX_PIECES).join(''));
          if (current?.tag === 'script') pieces.length = firstPiece;
          requests.pop();
          if (requests.length === 0) pieces = [];
          request = requests[requests.length - 1];
        }
        current = current?.parent ?? null;
      },
    },
    // Without entities to look for, the parser skips through text natively.
    { decodeEntities: false, detachStrings: false },
  );
}

/** Shows every element to the visitors in one pass, without building a tree. */
export default async function walkPage(
  page: Page,
  visitors: Visitor[],
  pace: Pace,
): Promise<void> {
  const decoder = decoderFor(page);
  const parser = createParser(visitors);
  for (let start = 0; start < page.bytes.length; start += SLICE_BYTES) {
    const slice = page.bytes.subarray(start, start + SLICE_BYTES);
    parser.write(decoder.decode(slice, { stream: true }));
    // eslint-disable-next-line no-await-in-loop -- the pauses are the point
    await pace();
  }
  parser.end();
}
