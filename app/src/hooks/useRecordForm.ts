import {
  asBag,
  type Bag,
  type Fields,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import type { Seen } from '../infrastructure/records/localRecords';
import { useChangesForm } from './useChangesForm';
import { useDevice } from './useDevice';

/** What each of the named fields holds before anything is entered. */
export const blankValues = (
  fields: Fields,
  names: readonly string[] = Object.keys(fields),
): Bag =>
  Object.fromEntries(
    names.map(name => {
      const declared = fields[name]?.is;
      const blank = declared?.shape.kind === 'text' ? '' : null;
      return [name, declared?.initial?.() ?? blank];
    }),
  );

/** A form for some of a saved record's fields, which sends only those that were changed. */
export function useEditForm<R extends SiteRecord>(
  type: RecordType<R>,
  record: Seen<R>,
  names: readonly string[],
  onSaved: () => void,
) {
  const { writer } = useDevice();
  // Saved files cannot be taken away, so the form lists only those being added.
  const shown = names.map(name => {
    const { shape, many } = type.fields[name]?.is ?? {};
    return [name, many && shape?.kind === 'file' ? [] : asBag(record)[name]];
  });
  return useChangesForm<Bag>(`${type.table} ${record.id} ${names.join()}`, {
    fields: type.fields,
    seen: Object.fromEntries(shown),
    seq: record.seq,
    onSave: ({ changed, seq }) =>
      writer.update(type, { id: record.id, seq }, changed).then(onSaved),
  });
}
