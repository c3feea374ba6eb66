import type { RecordReader } from '../records';
import { conflictType } from '../sync/conflict';
import { knownOf, type FailsKnown } from './failsKnown';
import { lotStandings, type LotFacts } from './outstanding';
import { itemKey, type ItemAddress } from './reinspection';
import { stageResultId } from './stageResultId';
import { itpSummaryId, itpSummaryType, type ItpSummary } from './summary';
import { unseenFails } from './unseenFails';

/** The lines of an ITP, all that it follows from and all that follow from those, each after the one that it re-inspects. */
export async function readFamily(
  reader: RecordReader,
  itpId: string,
): Promise<ItpSummary[]> {
  const own = await reader.get(itpSummaryType, itpSummaryId(itpId));
  if (!own) {
    return [];
  }
  const inPlace = await reader.list(itpSummaryType, {
    by: { place: own.place },
  });
  const firstOf = (line: ItpSummary): ItpSummary => {
    const previous = inPlace.find(one => one.itpId === line.previousItpId);
    return previous ? firstOf(previous) : line;
  };
  const family = [firstOf(own)];
  for (const line of family) {
    family.push(...inPlace.filter(one => one.previousItpId === line.itpId));
  }
  return family;
}

export async function readUnseenFails(
  reader: RecordReader,
  lines: readonly ItpSummary[],
): Promise<LotFacts['unseenFails']> {
  const found = [];
  for (const { itpId, stages } of lines) {
    for (const { id: stageId, progress } of stages) {
      const conflicts =
        progress === 'signed'
          ? await reader.list(conflictType, {
              by: { recordId: stageResultId(itpId, stageId) },
            })
          : [];
      found.push(
        ...unseenFails(conflicts).map(one => ({ ...one, itpId, stageId })),
      );
    }
  }
  return found;
}

/** Gives the Fails that `reader` holds on an item of this ITP's family, or as many of them as someone claims to have known. */
export async function readFailsKnown(
  reader: RecordReader,
  family: readonly ItpSummary[],
) {
  const [standing] = lotStandings({
    lines: family,
    defects: [],
    unseenFails: await readUnseenFails(reader, family),
  }).values();
  return (item: ItemAddress, claimed?: FailsKnown): FailsKnown =>
    knownOf(standing?.failsKnown[itemKey(item)] ?? {}, claimed);
}
