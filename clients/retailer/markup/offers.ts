import { millisecondsInDay } from 'date-fns/constants';
import { termOf, textsOf, thingsOf, valuesOf } from './thing';
import type { Thing, Value } from './thing';

/** A price as the page states it, with what tells it from the page's others. */
export type Offer = {
  price: string | number;
  currency?: string;
  isUsed?: boolean;
  isSoldOut?: boolean;
  /** Past its end date, or before its start. */
  isOutOfDate?: boolean;
  /** For members, in bulk, by weight or before tax: not what a visitor pays. */
  isConditional?: boolean;
  link?: string;
  sku?: string;
  /** The variant on offer, where it has a name or image of its own. */
  variant?: Thing;
};

type SaleTerms = Omit<Offer, 'price'>;

const MAX_DEPTH = 4;
const MAX_OFFERS = 250;

const USED = /used|refurbished|damaged/i;
const SOLD_OUT = /^(outofstock|soldout|discontinued)$/;
const NOT_THE_PRICE =
  /list|strikethrough|s?rp$|minimumadvertised|invoice|installment|downpayment|subscription|fee$|deliverycharge|paymentcharge/;

function isConditional(thing: Thing): boolean {
  const isBulk = thingsOf(thing, 'eligiblequantity').some(
    quantity => Number(valuesOf(quantity, 'minvalue')[0]) > 1,
  );
  const conditions = [
    'validformembertier',
    'referencequantity',
    'billingduration',
  ];
  const isBeforeTax = valuesOf(thing, 'valueaddedtaxincluded')[0] === 'false';
  return isBulk || isBeforeTax || valuesOf(thing, ...conditions).length > 0;
}

function isOutOfDate(thing: Thing): boolean {
  const [start = ''] = textsOf(thing, 'validfrom');
  const [end = ''] = textsOf(thing, 'pricevaliduntil', 'validthrough');
  // An end date holds through that day.
  return (
    Date.parse(start) > Date.now() ||
    Date.parse(end) + millisecondsInDay < Date.now()
  );
}

/** What the item says, over what the items around it said. */
function saleTermsOf(thing: Thing, outer: SaleTerms): SaleTerms {
  const [condition] = textsOf(thing, 'itemcondition');
  const [availability] = textsOf(thing, 'availability');
  return {
    ...outer,
    currency: textsOf(thing, 'pricecurrency', 'currency')[0] ?? outer.currency,
    isUsed: condition ? USED.test(condition) : outer.isUsed,
    isSoldOut: availability
      ? SOLD_OUT.test(termOf(availability))
      : outer.isSoldOut,
    isOutOfDate: isOutOfDate(thing) || outer.isOutOfDate,
    isConditional: isConditional(thing) || outer.isConditional,
    link: textsOf(thing, 'url')[0] ?? outer.link,
    sku: textsOf(thing, 'sku')[0] ?? outer.sku,
  };
}

function kindsOf(thing: Thing): string[] {
  return [
    ...textsOf(thing, 'pricetype', 'pricecomponenttype').map(termOf),
    ...thing.types,
  ];
}

function isCurrent(thing: Thing): boolean {
  return !kindsOf(thing).some(kind => NOT_THE_PRICE.test(kind));
}

function isRunningSale(thing: Thing): boolean {
  return (
    kindsOf(thing).includes('saleprice') &&
    !isOutOfDate(thing) &&
    !isConditional(thing)
  );
}

/** Some shop systems put an amount object where the number belongs. */
function toOffers(value: Value, terms: SaleTerms): Offer[] {
  if (typeof value !== 'object') {
    return /[1-9١-٩۱-۹１-９]/.test(String(value))
      ? [{ ...terms, price: value }]
      : [];
  }
  const amount = thingsOf(value, 'sales')[0] ?? value;
  return valuesOf(amount, 'value', 'amount', 'price')
    .filter(price => typeof price !== 'object')
    .flatMap(price => toOffers(price, saleTermsOf(amount, terms)));
}

/** The most specific prices stated in or under a product or an offer. */
export function offersOf(
  thing: Thing,
  outer: SaleTerms = {},
  depth = 0,
): Offer[] {
  if (depth > MAX_DEPTH) return [];
  const terms = saleTermsOf(thing, outer);
  const under = (things: Thing[]): Offer[] =>
    things
      .slice(0, MAX_OFFERS)
      .filter(isCurrent)
      .flatMap(each => offersOf(each, terms, depth + 1));
  // Later prices in one item belong to tiles and add-ons that have no item.
  const stated = (...properties: string[]): Offer[] =>
    valuesOf(thing, ...properties)
      .flatMap(value => toOffers(value, terms))
      .slice(0, 1);
  const specifications = thingsOf(thing, 'pricespecification');

  const readings = [
    (): Offer[] =>
      thingsOf(thing, 'hasvariant')
        .slice(0, MAX_OFFERS)
        .flatMap(variant =>
          offersOf(variant, { ...terms, variant }, depth + 1),
        ),
    (): Offer[] => under(thingsOf(thing, 'offers', 'offer', 'offerdetails')),
    (): Offer[] => under(specifications.filter(isRunningSale)),
    (): Offer[] => stated('price'),
    (): Offer[] => under(specifications),
    (): Offer[] => stated('lowprice', 'minprice'),
  ];
  for (const read of readings) {
    const offers = read();
    if (offers.length > 0) return offers;
  }
  return [];
}
