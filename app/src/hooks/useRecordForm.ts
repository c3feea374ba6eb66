import {
  asBag,
  sameValue,
  type Bag,
  type Fields,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import type { Seen } from '../infrastructure/records/localRecords';
import { useDevice } from './useDevice';
import { useDraftForm } from './useDraftForm';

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

/**
 * A form that saves only what was changed. Its draft holds the record as first seen,
 * so that saving days later still tells others' changes from this one's.
 */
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
  const values: Bag = Object.fromEntries(shown);
  return useDraftForm<Bag & { seen: Bag & { seq: number } }>(
    `${type.table} ${record.id} ${names.join()}`,
    {
      fields: type.fields,
      initial: { ...values, seen: { ...values, seq: record.seq } },
      async onSubmit({ seen, ...entered }) {
        const changed = Object.entries(entered).filter(
          ([name, value]) => !sameValue(value, seen[name]),
        );
        await writer.update(
          type,
          { id: record.id, seq: seen.seq },
          Object.fromEntries(changed),
        );
        onSaved();
      },
    },
  );
}
