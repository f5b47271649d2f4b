import LookupError from './LookupError';
import choosePrice from './choice/choosePrice';
import { firstImage, firstName, nameFromTitle } from './choice/findings';
import { recognisedListings, soleListings } from './choice/ownListings';
import { subjectOf } from './choice/subject';
import createPacer from './html/createPacer';
import { offersOf } from './markup/offers';
import openGraphOffers from './markup/openGraphOffers';
import readMarkup from './markup/readMarkup';
import { textsOf } from './markup/thing';
import { parseWebLink } from './webLink';
import type { Page } from './html/page';
import type { Listing } from './markup/listings';
import type { Offer } from './markup/offers';
import type { Product, ProductFindings } from '../../models/product';

const WALL_TITLE =
  /^(just a moment|attention required|access denied|access to this page|pardon our interruption|security check)|robot check|captcha|(are you|you are|you're) (a )?(human|robot)|robot or human/i;

function offersIn(listings: Listing[]): Offer[] {
  return listings.flatMap(({ thing }) => offersOf(thing));
}

/** Reads a downloaded page, pausing often enough for the app to stay alive. */
export default async function readProduct(
  page: Page,
  signal?: AbortSignal,
): Promise<Product> {
  const pace = createPacer(signal);
  const { head, headings, amazon, jsonLd, microdata } = await readMarkup(
    page,
    pace,
  );
  await pace();
  const subject = subjectOf(page.url, head, headings);
  const { hostname } = subject.ownUrls[0] ?? page.url;

  const sources = [jsonLd, microdata];
  const recognised = sources.map(listings =>
    recognisedListings(listings, subject),
  );
  const isRecognised = recognised.flat().length > 0;
  // Beside the page's own product, any other with a name is a recommendation.
  const sole = sources.map(listings =>
    soleListings(listings, subject).filter(
      ({ name }) => !isRecognised || !name,
    ),
  );
  await pace();

  // amazon.com writes every other dollar with its code.
  const amazonHost = hostname.replace(/(^|\.)amazon\.com$/, 'amazon.us');
  const amazonOffers = amazon.prices.flatMap(price =>
    price ? [[{ price }]] : [],
  );
  const openGraph = openGraphOffers(head).map(offer => [offer]);
  const pick =
    choosePrice(amazonOffers, { ...subject, heading: undefined }, amazonHost) ??
    choosePrice(
      [...recognised.map(offersIn), ...openGraph, ...sole.map(offersIn)],
      subject,
      hostname,
    );

  const listings = [...recognised, ...sole].flat();
  const variant = pick?.offer.variant;
  const found: ProductFindings = {
    name: firstName([
      amazon.name,
      ...listings.map(({ name }) => name),
      nameFromTitle(head, subject, hostname),
    ]),
    imageUrl: firstImage(
      [
        amazon.image,
        ...(variant ? textsOf(variant, 'image') : []),
        ...listings.flatMap(({ images }) => images),
        ...[
          'og:image:secure_url',
          'og:image',
          'og:image:url',
          'twitter:image',
        ].map(name => head.meta.get(name)),
      ],
      parseWebLink(head.base ?? '', page.url) ?? page.url,
    ),
  };
  if (pick) return { ...found, price: pick.amount, currency: pick.currency };

  const isWall =
    !isRecognised &&
    !amazon.name &&
    (head.asksForCaptcha || WALL_TITLE.test(head.title ?? ''));
  throw isWall ? new LookupError('botWall') : new LookupError('noPrice', found);
}
