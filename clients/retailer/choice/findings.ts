import { MAX_LINK_LENGTH, MAX_NAME_LENGTH } from '../../../models/item';
import { plainText } from '../html/text';
import { parseWebLink, toSecureLink } from '../webLink';
import type { Subject } from './subject';
import type { Head } from '../markup/collectHead';

const TAGS = /<\/?[a-z][^<>]*>/gi;
const TITLE_JOINT = /(\s[|–—·•:-]\s)/;

/** Marks, joiners, skin tones and second halves belong to what precedes them. */
const CONTINUES =
  /^(?:[\u0300-\u036f\u0900-\u0903\u093a-\u094f\u0e31\u0e34-\u0e3a\u0e47-\u0e4e\u200d\u20e3\u3099\u309a\ufe00-\ufe0f\udc00-\udfff]|\ud83c[\udffb-\udfff])/;
const FLAG_LETTERS = /(?:\ud83c[\udde6-\uddff])*$/;
const FLAG_LENGTH = 4;

/** Hermes has no Intl.Segmenter to find where a character ends. */
function cutName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  let end = MAX_NAME_LENGTH;
  while (
    end > 0 &&
    (CONTINUES.test(name.slice(end)) || name[end - 1] === '\u200d')
  )
    end -= 1;
  const halfFlag =
    (FLAG_LETTERS.exec(name.slice(0, end))?.[0].length ?? 0) % FLAG_LENGTH;
  return name.slice(0, end - halfFlag).trimEnd();
}

/** The page's title without the shop's name, for a page with no product data. */
export function nameFromTitle(
  head: Head,
  { heading }: Subject,
  host: string,
): string {
  const title = plainText(head.meta.get('og:title') ?? head.title ?? '');
  const domain = host.replace(/^www\d?\./, '');
  const shopNames = [
    head.meta.get('og:site_name') ?? '',
    domain,
    domain.split('.')[0] ?? '',
  ].map(name => name.toLowerCase());
  if (
    heading &&
    title.startsWith(heading.text) &&
    !shopNames.includes(heading.text.toLowerCase())
  ) {
    const rest = title.slice(heading.text.length);
    if (rest.search(TITLE_JOINT) === 0) return heading.text;
  }
  const parts = title.split(TITLE_JOINT);
  const endsInShop = shopNames.includes(
    parts[parts.length - 1]?.toLowerCase() ?? '',
  );
  return title
    ? parts.slice(0, endsInShop ? -2 : undefined).join('')
    : (heading?.text ?? '');
}

export function firstName(names: (string | undefined)[]): string | null {
  const name = names
    // Structured data is often escaped twice, and sometimes holds markup.
    .map(each => plainText(plainText(each ?? '').replace(TAGS, ' ')))
    // U+FFFD is what remains of an encoding that the phone cannot read.
    .find(each => each && !each.includes('\ufffd'));
  return (name && cutName(name.normalize('NFC'))) ?? null;
}

export function firstImage(
  links: (string | undefined)[],
  base: URL,
): string | null {
  for (const link of links) {
    const written = link?.trim().replace(/&amp;/g, '&');
    const url = written ? parseWebLink(written, base) : null;
    const secure = url && toSecureLink(url);
    if (secure && secure.length <= MAX_LINK_LENGTH) return secure;
  }
  return null;
}
