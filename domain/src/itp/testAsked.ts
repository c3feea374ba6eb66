import { refuse } from '../errors';
import { isBag, type RecordReader } from '../records';
import { conflictType } from '../sync/conflict';
import { awaitedBefore, supersededBy } from './corrections';
import { itpType } from './itp';
import { readFamily } from './readLot';
import type { ItemResultPatch } from './results';
import {
  sameValueAddress,
  sampleName,
  testAskedBy,
  type SampleAddress,
} from './samples';
import { itpStageResultType } from './stageResult';
import { stageResultId } from './stageResultId';
import type { ItpSummary } from './summary';
import type { TableRow } from './tableRows';

/** A table's rows as its stage's corrections have them, and then as it was first recorded. */
export async function readRowVersions(
  reader: RecordReader,
  family: readonly ItpSummary[],
  { itpId, stageId, itemId }: SampleAddress,
): Promise<TableRow[][]> {
  const corrections = supersededBy(family, itpId, stageId);
  const versions = [];
  for (const id of [...corrections.map(one => one.itpId), itpId]) {
    const stage = await reader.get(
      itpStageResultType,
      stageResultId(id, stageId),
    );
    versions.push(
      stage?.results.find(one => one.itemId === itemId)?.rows ?? [],
    );
  }
  return versions;
}

/** The row in the first of these versions that has it, and its place there. */
export const rowAmong = (
  versions: readonly TableRow[][],
  rowId: string | null,
) =>
  versions.flatMap(rows =>
    rows.flatMap((row, place) => (row.id === rowId ? [{ row, place }] : [])),
  )[0];

/** A row that another signature displaced. Its sample was still taken, so its result counts. */
async function readDisplacedRow(
  reader: RecordReader,
  { itpId, stageId, itemId, rowId }: SampleAddress,
) {
  const recordId = stageResultId(itpId, stageId);
  const conflicts = await reader.list(conflictType, { by: { recordId } });
  const row = conflicts
    .flatMap(({ path, other }) => {
      const said = isBag(other) ? other : {};
      return path === `results/${itemId}/rows/${rowId}`
        ? [other]
        : ((said.results ?? []) as ItemResultPatch[])
            .filter(one => one.itemId === itemId)
            .flatMap(one => one.rows ?? []);
    })
    .find((one): one is TableRow => isBag(one) && one.id === rowId);
  return row && { row, place: -1 };
}

/** What a signed stage says of a later value: its name, its sample and its limits. It refuses one that the stage does not have. */
export async function readTestAsked(reader: RecordReader, test: SampleAddress) {
  const { itpId, stageId, itemId, rowId, columnId } = test;
  const itp = await reader.get(itpType, itpId);
  const item = itp?.stages
    .find(({ id }) => id === stageId)
    ?.items.find(({ id }) => id === itemId);
  const asked = item && !rowId === !columnId && testAskedBy(item, columnId);
  if (!itp || !asked) {
    throw refuse.invalid(
      'A test result is for an item whose result comes later, or for a rowId and a columnId whose value does.',
    );
  }
  const family = await readFamily(reader, itpId);
  const line = family.find(one => one.itpId === itpId);
  if (line?.stages.find(({ id }) => id === stageId)?.progress !== 'signed') {
    throw refuse.waitingFor('its stage to be signed first');
  }
  const inherited = awaitedBefore(family, line, stageId);
  if (inherited.some(value => sameValueAddress(value, test))) {
    throw refuse.invalid(
      'This value is awaited in the ITP that was corrected. Enter its result there.',
    );
  }
  const { projectId } = itp;
  if (!item.table || !rowId) {
    return { ...asked, projectId, sample: '' };
  }
  const found =
    rowAmong(await readRowVersions(reader, family, test), rowId) ??
    (await readDisplacedRow(reader, test));
  if (!found) {
    throw refuse.invalid(`This table has no rowId ${rowId}.`);
  }
  return {
    ...asked,
    projectId,
    sample: sampleName(item.table, found.row, found.place),
  };
}
