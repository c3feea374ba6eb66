import { fileType } from '../files';
import {
  asBag,
  linksOf,
  type Actor,
  type RecordType,
  type SiteRecord,
} from '../records';
import { recordTypeOf } from '../registry';
import { memberType } from '../team';
import { grantOf, may } from './policy';

/** The part of a record that an actor reads, if any. */
export function shownTo<R extends SiteRecord>(
  actor: Actor,
  type: RecordType<R>,
  record: R,
): Partial<R> | undefined {
  if (!may(actor, 'read', type, record)) {
    return undefined;
  }
  const part = (grantOf(actor, type)?.reads?.(record, actor) ??
    record) as Partial<R>;
  if (part === record) {
    return record;
  }
  // History must not give away a field that is hidden, or shown only in part.
  const isShown = (path: string) => {
    const [name = ''] = path.split('/');
    return name in part && asBag(part)[name] === asBag(record)[name];
  };
  const { edits, withdrawnParts } = part;
  return {
    ...part,
    ...(edits && { edits: edits.filter(edit => isShown(edit.path)) }),
    ...(withdrawnParts && {
      withdrawnParts: withdrawnParts.filter(one => isShown(one.list)),
    }),
  };
}

/** The files and people that a part of a record names. Whoever reads the part reads their `whenNamed` parts too. */
export function namedBy(type: RecordType, part: Partial<SiteRecord>) {
  const { records, files } = linksOf(type.fields, part);
  return [
    ...(part.createdBy
      ? [{ table: memberType.table, id: part.createdBy }]
      : []),
    ...records.filter(link => recordTypeOf(link.table).whenNamed),
    ...files.map(({ id }) => ({ table: fileType.table, id })),
  ];
}
