import {
  asBag,
  conflictType,
  describeConflict,
  dotted,
  grouped,
  isBlank,
  nameOfMember,
  PART_KEYS,
  rowKey,
  rowsIn,
  sameValue,
  signOffFields,
  ValueWording,
  type Bag,
  type RecordReader,
  type RecordType,
  type SiteRecord,
  type Withdrawals,
} from '@site-records/domain';
import { serverNotice } from './serverNotice';

/** What a member recorded that the server holds beside a record, and that is not on it. */
export interface KeptApart {
  by: string;
  said: string;
}

export const conflictsOn = (reader: RecordReader, recordId: string) =>
  reader.list(conflictType, { by: { recordId } });

/** The values of `given` that `stands` lacks. */
function lacking(given: Bag, stands: Bag = {}): Bag {
  const differing = Object.entries(given).flatMap(([name, value]) => {
    const held = stands[name];
    const rest = Array.isArray(value)
      ? value.filter(one => ![held].flat().some(own => sameValue(own, one)))
      : value;
    return isBlank(rest) || sameValue(rest, held) ? [] : [[name, rest]];
  });
  return Object.fromEntries(differing);
}

/** A table's cells, each with its row, by their place. A later one replaces an earlier. */
const cellsIn = (rows: unknown) =>
  new Map(
    rowsIn(rows).flatMap(({ id, cells }) =>
      rowsIn(cells).map(
        cell => [`${id}/${cell.columnId}`, { id, cell }] as const,
      ),
    ),
  );

function rowsLacking(given: readonly Bag[], stands: unknown): Bag[] {
  const held = cellsIn(stands);
  const differing = [...cellsIn(given)].flatMap(([place, one]) =>
    Object.keys(lacking(one.cell, held.get(place)?.cell)).some(
      name => name !== 'columnId',
    )
      ? [one]
      : [],
  );
  return [...grouped(differing, one => one.id)].map(([id, some]) => ({
    id,
    cells: some.map(one => one.cell),
  }));
}

/** The last of those that share a key. */
const lastOfEach = <T>(all: readonly T[], keyOf: (one: T) => unknown) => [
  ...new Map(all.map(one => [keyOf(one), one])).values(),
];

/** The parts that these changes leave withdrawn, each as a change of its own. */
const withdrawalsIn = (patches: readonly Withdrawals[]) =>
  lastOfEach(patches, one => one.withdrawPart?.id ?? one.putBackPart).flatMap(
    ({ withdrawPart }) => (withdrawPart ? [{ withdrawPart }] : []),
  );

/** One member's changes that came after the signature, as one: their last word on each value, where it differs. */
function lastWord(patches: readonly Bag[], signed: Bag): Bag {
  const byItem = grouped(
    patches.flatMap(patch => rowsIn(patch.results)),
    rowKey,
  );
  const stands = new Map(rowsIn(signed.results).map(row => [rowKey(row), row]));
  const results = [...byItem].flatMap(([itemId, said]) => {
    const { outcome, reading, note, photoIds } = Object.assign({}, ...said);
    const own = stands.get(itemId);
    const rows = rowsLacking(
      said.flatMap(one => rowsIn(one.rows)),
      own?.rows,
    );
    const rest = lacking({ outcome, reading, note, photoIds, rows }, own);
    return Object.keys(rest).length > 0 ? [{ itemId, ...rest }] : [];
  });
  const countersignatures = lastOfEach(
    patches.flatMap(patch => rowsIn(patch.countersignatures)),
    rowKey,
  );
  const others = Object.entries(
    Object.assign({}, ...patches, { countersignatures }) as Bag,
  ).filter(([name]) => !(name in signOffFields || name in PART_KEYS));
  return { ...lacking(Object.fromEntries(others), signed), results };
}

/**
 * The record's conflicts, in words. One that someone settled before the signature is left out,
 * and so are those on the items in `toldElsewhere`.
 */
export async function readKeptApart(
  reader: RecordReader,
  type: RecordType,
  record: SiteRecord,
  toldElsewhere: readonly unknown[] = [],
): Promise<KeptApart[]> {
  const conflicts = await conflictsOn(reader, record.id);
  const kept: KeptApart[] = [];
  const keep = async (memberId: string, lines: string[]) => {
    const by = await nameOfMember(reader, memberId);
    kept.push(...lines.map(said => ({ by, said })));
  };
  const late = conflicts.filter(({ reason }) => reason === 'after_signing');
  for (const conflict of conflicts.filter(one => !late.includes(one))) {
    const { reason, status, path, other, otherBy } = conflict;
    const unseen = reason === 'unseen_by_signer';
    // An unseen Fail is told elsewhere unless its author has taken it back.
    const isTold =
      unseen &&
      (other === 'fail' || toldElsewhere.includes(path.split('/')[1]));
    if ((unseen || status === 'open') && !isTold) {
      const {
        title,
        other: theirs,
        standing,
      } = await describeConflict(reader, conflict);
      if (!sameValue(theirs.lines, standing?.lines) || theirs.photoIds[0]) {
        await keep(otherBy, [`${title}: ${dotted(...theirs.lines)}`]);
      }
    }
  }
  for (const [memberId, theirs] of grouped(late, one => one.otherBy)) {
    const patches = [...theirs]
      .sort((a, b) => a.arrival - b.arrival)
      .map(({ other }) => asBag(other as object));
    const word = lastWord(patches, asBag(record));
    const results = rowsIn(word.results).filter(
      ({ itemId }) => !toldElsewhere.includes(itemId),
    );
    const wording = await ValueWording.for(reader, type, asBag(record));
    for (const patch of [...withdrawalsIn(patches), { ...word, results }]) {
      await keep(memberId, (await wording.ofPatch(type.fields, patch)).lines);
    }
  }
  return kept;
}

export const keptApartNotice = (kept: readonly KeptApart[]) =>
  serverNotice(
    'hold',
    'The server also holds these, which are not in what was signed.',
    kept.map(({ by, said }) => [said, ' (from ', by, ')']),
  );
