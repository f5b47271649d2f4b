/** A schema.org item, from JSON-LD, microdata or RDFa alike. */
export type Thing = {
  /** Lowercase and without their vocabulary: "product". */
  types: string[];
  properties: Map<string, Value[]>;
  /** Whether it sits in a block of recommendations, or the like. */
  isAside?: boolean;
};

export type Value = string | number | Thing;

/** "https://schema.org/InStock" and "schema:inStock" both give "instock". */
export function termOf(name: string): string {
  const path = name.trim().replace(/\/$/, '');
  const start = Math.max(
    ...['/', ':', '#'].map(mark => path.lastIndexOf(mark)),
  );
  return path.slice(start + 1).toLowerCase();
}

export function addValue(thing: Thing, property: string, value: Value): void {
  const values = thing.properties.get(property);
  if (values) values.push(value);
  else thing.properties.set(property, [value]);
}

export function valuesOf(thing: Thing, ...properties: string[]): Value[] {
  return properties.flatMap(property => thing.properties.get(property) ?? []);
}

export function thingsOf(thing: Thing, ...properties: string[]): Thing[] {
  return valuesOf(thing, ...properties).filter(
    value => typeof value === 'object',
  );
}

/** A nested item stands for its `inner` properties. */
function textsIn(values: Value[], inner: string[]): string[] {
  return values
    .flatMap(value =>
      typeof value === 'object' ? valuesOf(value, ...inner) : value,
    )
    .flatMap(value => (typeof value === 'object' ? [] : String(value)))
    .filter(Boolean);
}

export function textsOf(thing: Thing, ...properties: string[]): string[] {
  return textsIn(valuesOf(thing, ...properties), ['url', '@id', 'name']);
}

export function imagesOf(thing: Thing): string[] {
  return textsIn(valuesOf(thing, 'image'), ['contenturl', 'url']);
}
