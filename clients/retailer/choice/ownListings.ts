import { wordsOf } from '../html/text';
import { offersOf } from '../markup/offers';
import { parseWebLink } from '../webLink';
import { sharedWords } from './subject';
import type { Subject } from './subject';
import type { Listing } from '../markup/listings';

type Fit = {
  listing: Listing;
  /** The share of the name's words that a title holds. */
  coverage: number;
  /** 1 where the name and a title are the same words. */
  likeness: number;
  linksHere: boolean;
};

const SURE_COVERAGE = 0.8;
const LIKELY_COVERAGE = 0.5;
const SURE_LIKENESS = 0.5;

function isSamePage(link: URL, page: URL): boolean {
  const pathOf = (url: URL): string => url.pathname.replace(/\/$/, '');
  // Some shops tell all their products apart by the query alone.
  const conflicts = [...link.searchParams].some(
    ([name, value]) =>
      /id$|^p$|product/i.test(name) &&
      !/variant|variation/i.test(name) &&
      (page.searchParams.get(name) ?? value) !== value,
  );
  return pathOf(link) === pathOf(page) && !conflicts;
}

function fitOf(listing: Listing, subject: Subject): Fit {
  const words = wordsOf(listing.name);
  const best = (measure: (title: Set<string>) => number): number =>
    words.size > 0 ? Math.max(0, ...subject.titles.map(measure)) : 0;
  const pages = [subject.url, ...subject.ownUrls];
  return {
    listing,
    coverage: best(title => sharedWords(words, title) / words.size),
    likeness: best(
      title => (2 * sharedWords(words, title)) / (words.size + title.size),
    ),
    linksHere: listing.links
      .filter(link => !link.startsWith('#'))
      .flatMap(link => parseWebLink(link, subject.url) ?? [])
      .some(link => pages.some(page => isSamePage(link, page))),
  };
}

function scoreOf({ listing, likeness, linksHere }: Fit): number {
  return likeness + Number(linksHere) + Number(listing.isMain);
}

function isRecognised(fit: Fit, subject: Subject): boolean {
  if (fit.linksHere || fit.listing.isMain) return true;
  if (fit.listing.thing.isAside) return fit.likeness === 1;
  if (subject.isProductPage) return fit.coverage >= LIKELY_COVERAGE;
  return fit.coverage >= SURE_COVERAGE && fit.likeness >= SURE_LIKENESS;
}

function pricesOf({ listing }: Fit): string {
  return offersOf(listing.thing)
    .map(offer => offer.price)
    .join();
}

/**
 * The listings that a link, a title or the markup shows to be the page's own
 * product. Several are its variants, or the same product described twice.
 */
export function recognisedListings(
  listings: Listing[],
  subject: Subject,
): Listing[] {
  const fits = listings
    .map(listing => fitOf(listing, subject))
    .filter(fit => isRecognised(fit, subject));
  const topScore = Math.max(...fits.map(scoreOf));
  const best = fits.filter(fit => scoreOf(fit) === topScore);
  const names = new Set(best.map(fit => fit.listing.name));
  const areVariants =
    best.every(fit => fit.linksHere) || new Set(best.map(pricesOf)).size === 1;
  if (names.size > 1 && !areVariants) return [];
  // A review widget often repeats the product, link and all, without a price.
  const isPriced = best.some(pricesOf);
  return (
    isPriced ? best : fits.filter(fit => names.has(fit.listing.name))
  ).map(fit => fit.listing);
}

/** The only product on offer, unless the page is plainly about another. */
export function soleListings(listings: Listing[], subject: Subject): Listing[] {
  const onOffer = listings.filter(
    ({ thing }) => !thing.isAside && offersOf(thing).length > 0,
  );
  const [first] = onOffer;
  const isOneProduct = onOffer.every(({ name }) => name === first?.name);
  if (!first || !isOneProduct) return [];
  if (!first.name) {
    const prices = new Set(
      onOffer.map(listing => pricesOf(fitOf(listing, subject))),
    );
    return prices.size === 1 ? onOffer : [];
  }
  const { coverage } = fitOf(first, subject);
  const linksAway = first.links.length > 0 && subject.ownUrls.length > 0;
  const isAnother =
    coverage < LIKELY_COVERAGE &&
    (linksAway || (subject.isProductPage && coverage === 0));
  return isAnother ? [] : onOffer;
}
