import LookupError from '../clients/retailer/LookupError';
import fetchProduct from '../clients/retailer/fetchProduct';
import { readLink } from '../data/link';

async function lookUp(text: string): Promise<object> {
  const link = readLink(text);
  try {
    if (!link.ok) throw new LookupError('badLink');
    const { name, price, currency, imageUrl } = await fetchProduct(link.value);
    return { name, price: Number(price), currency, imageUrl };
  } catch (error) {
    if (error instanceof LookupError) return { error: error.message };
    throw error;
  }
}

async function main(links: string[]): Promise<void> {
  if (links.length === 0) {
    console.error('Usage: npm run -s lookup -- URL...');
    process.exitCode = 2;
  }
  for (const link of links) console.log(JSON.stringify(await lookUp(link)));
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
