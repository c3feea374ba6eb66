import type { Fields } from './field';
import { isBag, type Bag } from './json';
import type { RecordType, SiteRecord } from './recordType';

type Fill = (values: Bag) => void;

/** One step for each field that was added later, and for each group that holds one. */
const fillsOf = (fields: Fields): Fill[] =>
  Object.entries(fields).flatMap(([name, { is }]) => {
    const inner = is.shape.kind === 'group' ? fillsOf(is.shape.fields) : [];
    const fill: Fill = values => {
      if (is.addedLater && values[name] === undefined) {
        values[name] = is.initial?.();
      }
      const groups = inner.length > 0 ? [values[name]].flat() : [];
      groups.filter(isBag).forEach(one => inner.forEach(step => step(one)));
    };
    return is.addedLater || inner.length > 0 ? [fill] : [];
  });

const fillsByType = new WeakMap<Fields, Fill[]>();

/** Gives a record the default of each field that was added after it was stored. */
export function fillLaterFields({ fields }: RecordType, record: object): void {
  const fills = fillsByType.get(fields) ?? fillsOf(fields);
  fillsByType.set(fields, fills);
  fills.forEach(fill => fill(record as Bag));
}

/** A record from its stored JSON, with those defaults. */
export function parseRecord<R extends SiteRecord>(
  type: RecordType<R>,
  json: string,
): R {
  const record = JSON.parse(json);
  fillLaterFields(type, record);
  return record;
}
