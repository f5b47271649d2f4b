import { attributeOf, closest } from '../html/element';
import { isAside, isStruck } from './roles';
import { addValue, termOf } from './thing';
import type { Thing } from './thing';
import type { Element } from '../html/element';
import type { Collector } from '../html/walkPage';

const LINK_PROPERTIES =
  /^(url|contenturl|image|availability|itemcondition|pricetype)$/;
const TEXT_PROPERTIES = /^(name|sku|price|lowprice|minprice|pricecurrency)$/;

function termsIn(list: string | undefined): string[] {
  return list ? list.trim().split(/\s+/).map(termOf) : [];
}

function statedValue(element: Element, property: string): string | undefined {
  const sources = LINK_PROPERTIES.test(property)
    ? ['content', 'href', 'resource', 'data-src', 'src']
    : ['content', 'value'];
  return sources.map(name => attributeOf(element, name)).find(Boolean);
}

/** Gathers the top-level items of microdata, and of RDFa, its near twin. */
export default function collectMicrodata(): Collector<Thing[]> {
  // Many pages mark a price without any item around it.
  const loose: Thing = { types: ['product'], properties: new Map() };
  const found: Thing[] = [loose];
  const scopes = new Map<Element | null, Thing>();

  function ownerOf(element: Element): Thing | undefined {
    return scopes.get(closest(element.parent, each => scopes.has(each)));
  }

  function openScope(element: Element, properties: string[]): void {
    const { itemtype, typeof: rdfaType } = element.attributes;
    const types = termsIn(itemtype ?? rdfaType);
    const thing: Thing = { types, properties: new Map() };
    const owner = ownerOf(element);
    const isOffer = types.some(type => type.endsWith('offer'));
    const isInProduct = owner?.types.includes('product') ?? false;
    const roles =
      properties.length === 0 && isOffer && isInProduct
        ? ['offers']
        : properties;
    if (isOffer || types.includes('product')) thing.isAside = isAside(element);
    scopes.set(element, thing);
    if (!owner || roles.length === 0) found.push(thing);
    else roles.forEach(role => addValue(owner, role, thing));
  }

  return {
    found,
    visit(element, askText) {
      const {
        itemprop,
        itemscope,
        itemtype,
        property,
        typeof: rdfaType,
      } = element.attributes;
      const opensScope = (itemscope ?? itemtype ?? rdfaType) !== undefined;
      if (!opensScope && !itemprop && !property) return;
      // Open Graph borrows RDFa's attribute for words of its own.
      const isOpenGraph = /^(og|product|twitter):/.test(property ?? '');
      const properties = termsIn(itemprop ?? (isOpenGraph ? '' : property));
      if (opensScope) {
        openScope(element, properties);
        return;
      }

      for (const name of properties) {
        const isWanted =
          TEXT_PROPERTIES.test(name) || LINK_PROPERTIES.test(name);
        const isFormer = name.endsWith('price') && isStruck(element);
        const owner =
          isWanted &&
          !isFormer &&
          (ownerOf(element) ?? (!isAside(element) && loose));
        if (owner) {
          const value = statedValue(element, name);
          if (value) addValue(owner, name, value);
          else askText(text => addValue(owner, name, text.trim()));
        }
      }
    },
  };
}
