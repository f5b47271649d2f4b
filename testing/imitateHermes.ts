// Makes Node differ from itself in the ways that a phone's Hermes does.
[
  'PluralRules',
  'RelativeTimeFormat',
  'Locale',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'DurationFormat',
  'supportedValuesOf',
].forEach(name => Reflect.deleteProperty(Intl, name));
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');

const NodeDate = Date;
const HALF_DAY = 12 * 3_600_000;

// Node reads a skipped or repeated time with the offset before the change;
// this reads it with the offset after.
function withLaterOffset(fields) {
  const resolved = new NodeDate(...fields).getTime();
  const wall = NodeDate.UTC(...fields);
  const later =
    wall + new NodeDate(resolved + HALF_DAY).getTimezoneOffset() * 60_000;
  const shows = at => at - new NodeDate(at).getTimezoneOffset() * 60_000;
  return shows(later) === wall || shows(resolved) !== wall ? later : resolved;
}

globalThis.Date = new Proxy(NodeDate, {
  construct: (target, fields, newTarget) =>
    Reflect.construct(
      target,
      fields.length > 1 ? [withLaterOffset(fields)] : fields,
      newTarget,
    ),
});
