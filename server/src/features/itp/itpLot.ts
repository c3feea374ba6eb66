import {
  defectType,
  itpAttachmentType,
  itpStageResultType,
  itpType,
  lotStandings,
  ncrType,
  NOTHING_OUTSTANDING,
  readFamily,
  readUnseenFails,
  readWordings,
  refuse,
  releaseConditionType,
  releaseRequestType,
  stageNumberIn,
  testResultType,
  type ItpSummary,
  type RecordReader,
  type SiteRecord,
} from '@site-records/domain';

const oldestFirst = <R extends SiteRecord>(records: R[]) =>
  records.sort((a, b) => a.createdAt.localeCompare(b.createdAt));

async function readInspection(
  reader: RecordReader,
  line: ItpSummary,
  lines: readonly ItpSummary[],
) {
  const itp = await reader.get(itpType, line.itpId);
  if (!itp) {
    throw refuse.notFound('That ITP');
  }
  const under = { by: { itpId: itp.id } };
  const results = await reader.list(itpStageResultType, under);
  return {
    itp,
    line,
    wordings: await readWordings(reader, itp),
    stages: itp.stages.map(stage => ({
      stage,
      number: stageNumberIn(lines, line, stage.id),
      result: results.find(one => one.stageId === stage.id),
    })),
    setAside: results.flatMap(({ stageId, stageTitle, setAside }) =>
      setAside.map(one => ({ ...one, stageId, stageTitle })),
    ),
    defects: oldestFirst(
      await reader.list(defectType, { by: { sourceItpId: itp.id } }),
    ),
    tests: oldestFirst(await reader.list(testResultType, under)),
    ncrs: oldestFirst(await reader.list(ncrType, under)),
    requests: oldestFirst(await reader.list(releaseRequestType, under)),
    conditions: oldestFirst(await reader.list(releaseConditionType, under)),
    attachments: oldestFirst(await reader.list(itpAttachmentType, under)),
  };
}

export type Inspection = Awaited<ReturnType<typeof readInspection>>;

/** An ITP as it stands now. Its `inspections` are itself and all that follow from it; its `family` has the lot's others too. */
export async function readLot(reader: RecordReader, itpId: string) {
  const lines = await readFamily(reader, itpId);
  const family: Inspection[] = [];
  for (const line of lines) {
    family.push(await readInspection(reader, line, lines));
  }
  const first = family.find(one => one.itp.id === itpId);
  if (!first) {
    throw refuse.notFound('That ITP');
  }
  const inspections = [first];
  for (const { itp: earlier } of inspections) {
    inspections.push(
      ...family.filter(
        ({ itp }) => itp.previousItpId === earlier.id && !itp.withdrawn,
      ),
    );
  }
  const standings = lotStandings({
    lines,
    defects: family.flatMap(one => one.defects),
    unseenFails: await readUnseenFails(reader, lines),
  });
  return {
    first,
    lines,
    inspections,
    family,
    ...(standings.get(itpId) ?? NOTHING_OUTSTANDING),
  };
}

export type Lot = Awaited<ReturnType<typeof readLot>>;
