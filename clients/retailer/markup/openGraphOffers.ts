import type { Head } from './collectHead';
import type { Offer } from './offers';

const PRICE_NAMES = [
  'product:sale_price',
  'og:sale_price',
  'product:price',
  'og:price',
  'og:product:price',
];

/** The sale price, if any, comes before the usual one. */
export default function openGraphOffers({ meta }: Head): Offer[] {
  const anyCurrency = PRICE_NAMES.map(name =>
    meta.get(`${name}:currency`),
  ).find(Boolean);
  return PRICE_NAMES.flatMap(name => {
    const price = meta.get(`${name}:amount`) ?? meta.get(name);
    const currency = meta.get(`${name}:currency`) ?? anyCurrency;
    return price ? [{ price, currency }] : [];
  });
}
