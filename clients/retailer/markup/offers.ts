import { termOf, textsOf, thingsOf, valuesOf } from './thing';
import type { Thing, Value } from './thing';

/** A price as the page states it, with what tells it from the page's others. */
export type Offer = {
  price: string | number;
  currency?: string;
  isUsed?: boolean;
  isSoldOut?: boolean;
  /** For members, in bulk, or by weight: not what one visitor pays for one. */
  isConditional?: boolean;
  link?: string;
  sku?: string;
  /** The variant on offer, where it has a name or image of its own. */
  variant?: Thing;
};

type Terms = Omit<Offer, 'price'>;

const MAX_DEPTH = 4;
const MAX_OFFERS = 250;

const USED = /used|refurbished|damaged/i;
const SOLD_OUT = /^(outofstock|soldout|discontinued)$/;
const NOT_THE_PRICE =
  /list|strikethrough|s?rp$|minimumadvertised|invoice|regular|installment|downpayment|subscription|fee$|deliverycharge|paymentcharge/;

function isConditional(thing: Thing): boolean {
  const isBulk = thingsOf(thing, 'eligiblequantity').some(
    quantity => Number(valuesOf(quantity, 'minvalue')[0]) > 1,
  );
  const conditions = [
    'validformembertier',
    'referencequantity',
    'billingduration',
  ];
  return isBulk || valuesOf(thing, ...conditions).length > 0;
}

/** What the item says, over what the items around it said. */
function termsOf(thing: Thing, outer: Terms): Terms {
  const [condition] = textsOf(thing, 'itemcondition');
  const [availability] = textsOf(thing, 'availability');
  return {
    ...outer,
    currency: textsOf(thing, 'pricecurrency', 'currency')[0] ?? outer.currency,
    isUsed: condition ? USED.test(condition) : outer.isUsed,
    isSoldOut: availability
      ? SOLD_OUT.test(termOf(availability))
      : outer.isSoldOut,
    isConditional: isConditional(thing) || outer.isConditional,
    link: textsOf(thing, 'url')[0] ?? outer.link,
    sku: textsOf(thing, 'sku')[0] ?? outer.sku,
  };
}

function isCurrent(specification: Thing): boolean {
  const kinds = textsOf(specification, 'pricetype', 'pricecomponenttype').map(
    termOf,
  );
  return ![...kinds, ...specification.types].some(kind =>
    NOT_THE_PRICE.test(kind),
  );
}

/** Some shop systems put an amount object where the number belongs. */
function toOffers(value: Value, terms: Terms): Offer[] {
  if (typeof value !== 'object') {
    return /[1-9١-٩۱-۹１-９]/.test(String(value))
      ? [{ ...terms, price: value }]
      : [];
  }
  const amount = thingsOf(value, 'sales')[0] ?? value;
  return valuesOf(amount, 'value', 'amount', 'price')
    .filter(price => typeof price !== 'object')
    .flatMap(price => toOffers(price, termsOf(amount, terms)));
}

/** The most specific prices stated in or under a product or an offer. */
export function offersOf(
  thing: Thing,
  outer: Terms = {},
  depth: number = 0,
): Offer[] {
  if (depth > MAX_DEPTH) return [];
  const terms = termsOf(thing, outer);
  const stated = (...properties: string[]): Offer[] =>
    valuesOf(thing, ...properties).flatMap(value => toOffers(value, terms));
  const under = (things: Thing[]): Offer[] =>
    things
      .slice(0, MAX_OFFERS)
      .flatMap(each => offersOf(each, terms, depth + 1));

  const readings = [
    (): Offer[] =>
      thingsOf(thing, 'hasvariant')
        .slice(0, MAX_OFFERS)
        .flatMap(variant =>
          offersOf(variant, { ...terms, variant }, depth + 1),
        ),
    (): Offer[] => under(thingsOf(thing, 'offers', 'offer', 'offerdetails')),
    (): Offer[] => stated('price'),
    (): Offer[] =>
      under(thingsOf(thing, 'pricespecification').filter(isCurrent)),
    (): Offer[] => stated('lowprice', 'minprice'),
  ];
  for (const read of readings) {
    const offers = read();
    if (offers.length > 0) return offers;
  }
  return [];
}
