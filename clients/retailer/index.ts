import fetchProduct from './fetchProduct';
import { fixedRecord, silentShop } from './standIn';
import type { Lookup } from './standIn';

function chooseLookup(): Lookup {
  if (process.env.EXPO_PUBLIC_LOOKUP === 'record') return fixedRecord;
  if (process.env.EXPO_PUBLIC_LOOKUP === 'timeout') return silentShop;
  return fetchProduct;
}

export default chooseLookup();
