import { decodeHTML } from 'entities/decode';

const WORD_BREAKS =
  /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f\u2122\u3000-\u303f]+/;
const UNSPACED_SCRIPTS = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

/** No name or price is longer, and longer text would only cost time. */
const MAX_TEXT_LENGTH = 2000;

/** Markup's text as a reader sees it. */
export function plainText(markup: string): string {
  return decodeHTML(markup.trim().slice(0, MAX_TEXT_LENGTH))
    .replace(/[\u00ad\u200b\u200e\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Scripts written without spaces count each character as a word. */
export function wordsOf(text: string): Set<string> {
  const spaced = text.toLowerCase().replace(UNSPACED_SCRIPTS, ' $& ');
  return new Set(spaced.split(WORD_BREAKS).filter(Boolean));
}
