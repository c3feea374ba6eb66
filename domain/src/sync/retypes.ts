import { addsTo, isBag, sameValue, type Bag, type Fields } from '../records';

const listed = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [value];

/** Whether the later patch names just what the earlier does, and only types on after its text and numbers, so that it can stand for both. */
export function retypes(fields: Fields, earlier: Bag, later: Bag): boolean {
  const names = Object.keys(earlier);
  return (
    sameValue([...names].sort(), Object.keys(later).sort()) &&
    names.every(name => {
      const declared = fields[name]?.is;
      if (!declared || sameValue(earlier[name], later[name])) {
        return sameValue(earlier[name], later[name]);
      }
      const { shape, many, merge } = declared;
      if (shape.kind !== 'group') {
        return (
          ['text', 'number'].includes(shape.kind) &&
          !many &&
          !merge &&
          addsTo(earlier[name], later[name])
        );
      }
      const [rows, laterRows] = [listed(earlier[name]), listed(later[name])];
      return (
        rows.length === laterRows.length &&
        rows.every((row, i) => {
          const laterRow = laterRows[i];
          return (
            isBag(row) &&
            isBag(laterRow) &&
            // Rows with no key are new entries, not the same one again.
            (!many || (row.itemId ?? row.id) !== undefined) &&
            retypes(shape.fields, row, laterRow)
          );
        })
      );
    })
  );
}
