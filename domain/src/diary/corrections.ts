import {
  asBag,
  findPart,
  sameValue,
  withoutPart,
  withPart,
  type Author,
  type PastEdit,
  type RecordType,
  type RecordWrite,
  type SiteRecord,
  type WithdrawnPart,
} from '../records';

/** The record as it was before one of its edits. An edit within a row is left as it is. */
function undone({ fields }: RecordType, record: SiteRecord, edit: PastEdit) {
  const [name = '', key] = edit.path.split('/');
  const values = asBag(record);
  if (name !== 'withdrawnParts') {
    return key ? record : { ...record, [name]: edit.was };
  }
  if (edit.now) {
    return { ...record, ...withPart(values, edit.now as WithdrawnPart) };
  }
  const found = findPart(fields, values, String(key));
  return found ? { ...record, ...withoutPart(values, found) } : record;
}

/** The last edit that changed what `read` makes of a record. Undefined if its history holds none. */
export async function lastEditTo(
  { type, record }: RecordWrite,
  read: (version: SiteRecord) => Promise<unknown>,
): Promise<Author | undefined> {
  if (!record.edits || type.isLocked?.(record)) {
    return undefined;
  }
  const now = await read(record);
  let version = record;
  for (const edit of [...record.edits].reverse()) {
    version = undone(type, version, edit);
    if (!sameValue(await read(version), now)) {
      return edit;
    }
  }
  return undefined;
}
