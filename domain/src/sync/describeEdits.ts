import {
  asBag,
  declaredAt,
  dotted,
  grouped,
  isBag,
  type Author,
  type Difference,
  type Fields,
  type PastEdit,
  type RecordReader,
  type RecordType,
  type SiteRecord,
  type WithdrawnPart,
} from '../records';
import { ValueWording, type DescribedValues } from './describeValues';

export interface DescribedDifference {
  title: string;
  /** Null where the title says all that there is to say of it. */
  was: DescribedValues | null;
  now: DescribedValues | null;
}

/** All that one person changed at one time. */
export interface DescribedEdit extends Author {
  changes: DescribedDifference[];
}

const only = (title: string) => ({ title, was: null, now: null });

function ofPart(wording: ValueWording, { was, now }: Difference) {
  const part = (now ?? was) as WithdrawnPart;
  const { name, photoIds } = wording.ofPart(part);
  return {
    ...only(`${now ? 'Withdrawn' : 'Put back'}: ${name}`),
    now: { lines: now ? [part.reason] : [], photoIds },
  };
}

/** One changed value in words. */
async function describeDifference(
  wording: ValueWording,
  fields: Fields,
  difference: Difference,
): Promise<DescribedDifference> {
  const { path, was, now } = difference;
  if (path.startsWith('withdrawnParts/')) {
    return ofPart(wording, difference);
  }
  if (path === 'withdrawn') {
    return only(now ? 'Withdrawn' : 'Put back');
  }
  const declared = declaredAt(fields, path);
  if (!declared) {
    return only(path);
  }
  const title = dotted(wording.ownerOf(difference), declared.is.label);
  const { shape, many, secret } = declared.is;
  if (secret) {
    return only(`${title} changed`);
  }
  const words = (value: unknown) => wording.ofValue(declared, value);
  if (many && shape.kind === 'group' && !isBag(was ?? now)) {
    return only(`${title}: order changed`);
  }
  if (many && shape.kind === 'group') {
    const row = await wording.ofListed(declared, was ?? now);
    return { ...only(`${title}: ${was ? 'removed' : 'added'}`), now: row };
  }
  if (many && shape.kind === 'file') {
    const [old, all] = [[was ?? []].flat(), [now ?? []].flat()];
    if (old.every(id => all.includes(id))) {
      const added = all.filter(id => !old.includes(id));
      return { ...only(`${title} added`), now: await words(added) };
    }
  }
  return { title, was: await words(was), now: await words(now) };
}

/** A record's history in words, oldest first. `except` names fields whose changes are shown in some other way. */
export async function describeEdits(
  reader: RecordReader,
  type: RecordType,
  record: SiteRecord,
  except: readonly string[] = [],
): Promise<DescribedEdit[]> {
  const edits = (record.edits ?? []).filter(
    ({ path }) => !except.includes(path),
  );
  if (edits.length === 0) {
    return [];
  }
  const wording = await ValueWording.for(reader, type, asBag(record));
  const described: DescribedEdit[] = [];
  for (const some of grouped(edits, ({ at, by }) => at + by).values()) {
    const [{ at, by }] = some as [PastEdit];
    const reason = some.find(({ path }) => path === 'withdrawnReason');
    const changes: DescribedDifference[] = [];
    for (const edit of some.filter(
      one => one !== reason || some.length === 1,
    )) {
      const change = await describeDifference(wording, type.fields, edit);
      if (edit.path === 'withdrawn' && edit.now && reason) {
        change.now = { lines: [String(reason.now)], photoIds: [] };
      }
      changes.push(change);
    }
    described.push({ at, by, changes });
  }
  return described;
}
