import { decodeHTMLAttribute } from 'entities/decode';

export type Element = {
  tag: string;
  /** As written: entities are decoded only in the few values that are used. */
  attributes: Record<string, string | undefined>;
  parent: Element | null;
};

/** Bounds the cost of a page that never closes its tags. */
const MAX_ANCESTORS = 64;

export function attributeOf(
  element: Element,
  name: string,
): string | undefined {
  const value = element.attributes[name];
  return value && decodeHTMLAttribute(value).trim();
}

/** The element itself or its nearest ancestor that passes the test. */
export function closest(
  element: Element | null,
  test: (element: Element) => boolean,
  levels: number = MAX_ANCESTORS,
): Element | null {
  if (!element || levels === 0) return null;
  return test(element) ? element : closest(element.parent, test, levels - 1);
}
