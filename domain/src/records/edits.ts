import Joi from 'joi';
import { differences, rowKey, rowsIn, type Difference } from './differences';
import type { Fields } from './field';
import { field } from './fieldKinds';
import { isBlank, type Bag } from './json';

/** One value that somebody changed. A record's `edits` are its history, in the order that they were applied. */
export interface PastEdit extends Difference {
  /** The device's time. */
  at: string;
  by: string;
}

export type Author = Pick<PastEdit, 'at' | 'by'>;

export const editsField = field
  .list(
    field.group('Edits', {
      at: field.instant('Time'),
      by: field.member('By'),
      path: field.data<string>('Path', Joi.string()),
      was: field.data('Old value', Joi.any()),
      now: field.data('New value', Joi.any()),
    }),
    { max: Number.MAX_SAFE_INTEGER },
  )
  .serverSet()
  .sparse();

/** How long a pause in typing may be, and still be part of the same edit. */
const SITTING_MS = 10 * 60_000;

const sameSitting = (earlier: Author, later: Author) =>
  earlier.by === later.by &&
  Math.abs(Date.parse(later.at) - Date.parse(earlier.at)) <= SITTING_MS;

/** Whether the later value still holds all of the earlier, as more typing or another photo leaves it. */
export function addsTo(was: unknown, now: unknown): boolean {
  if (Array.isArray(was) && Array.isArray(now)) {
    return was.every(one => now.includes(one));
  }
  return (
    isBlank(was) ||
    (['string', 'number'].includes(typeof now) &&
      String(now).startsWith(String(was)))
  );
}

/** The row that a path is in, if its list's rows say who wrote them and when, as a log's and a checklist's do. */
function attributedRow(fields: Fields, before: Bag, path: string) {
  const [name = '', key] = path.split('/');
  const shape = fields[name]?.is.shape;
  if (shape?.kind !== 'group' || !fields[name]?.is.many || !key) {
    return undefined;
  }
  const named = (kind: string, setBy: string) =>
    Object.entries(shape.fields).find(
      ([, { is }]) => is.shape.kind === kind && is.setBy === setBy,
    )?.[0];
  const by = named('ref', 'server');
  const at = named('instant', 'server') ?? named('instant', 'anyone');
  if (!by || !at) {
    return undefined;
  }
  const row = rowsIn(before[name]).find(one => rowKey(one) === key);
  const prefix = `${name}/${key}/`;
  return {
    prefix,
    author: row?.[by]
      ? { at: String(row[at]), by: String(row[by]) }
      : undefined,
    /** What it held, as the edits that first filled it in. */
    firstValues: () =>
      differences(shape.fields, {}, row ?? {}, prefix).filter(
        one => one.now !== key,
      ),
  };
}

/**
 * The history, once `author` has made `changes` to `before`.
 * A row that names its own author needs no entry until it is changed, so a checklist adds none as it is worked down.
 */
export function withEdits(
  fields: Fields,
  before: Bag,
  changes: readonly Difference[],
  author: Author,
): PastEdit[] {
  const edits = [...((before.edits as PastEdit[] | undefined) ?? [])];
  const isLogged = (prefix: string) =>
    edits.some(({ path }) => path.startsWith(prefix));
  for (const change of changes) {
    const row = attributedRow(fields, before, change.path);
    if (row && !row.author && isBlank(change.was)) {
      continue;
    }
    if (row?.author && !isLogged(row.prefix)) {
      const { author: first, prefix } = row;
      const own = changes.filter(({ path }) => path.startsWith(prefix));
      const typingOn =
        own.length > 0 && own.every(({ was, now }) => addsTo(was, now));
      if (typingOn && sameSitting(first, author)) {
        continue;
      }
      edits.push(...row.firstValues().map(one => ({ ...first, ...one })));
    }
    const last = edits.at(-1);
    if (
      row &&
      last?.path === change.path &&
      sameSitting(last, author) &&
      !isBlank(last.now) &&
      addsTo(last.now, change.now)
    ) {
      edits[edits.length - 1] = { ...last, ...author, now: change.now };
    } else {
      edits.push({ ...author, ...change });
    }
  }
  return edits;
}
