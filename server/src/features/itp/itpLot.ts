import {
  conflictType,
  defectType,
  failuresByItp,
  itpAttachmentType,
  itpStageResultType,
  itpSummaryId,
  itpSummaryType,
  itpType,
  readReinspections,
  refuse,
  unseenFailedItemIds,
  type RecordReader,
  type SiteRecord,
} from '@site-records/domain';

const oldestFirst = <R extends SiteRecord>(records: R[]) =>
  records.sort((a, b) => a.createdAt.localeCompare(b.createdAt));

async function readInspection(reader: RecordReader, itpId: string) {
  const itp = await reader.get(itpType, itpId);
  const line = await reader.get(itpSummaryType, itpSummaryId(itpId));
  if (!itp || !line) {
    throw refuse.notFound('That ITP');
  }
  const under = { parentKey: itpId };
  const results = await reader.list(itpStageResultType, under);
  const unseenFails = [];
  for (const { id, stageId } of results) {
    const conflicts = await reader.list(conflictType, { parentKey: id });
    for (const itemId of unseenFailedItemIds(oldestFirst(conflicts))) {
      unseenFails.push({ itpId, stageId, itemId });
    }
  }
  return {
    itp,
    line,
    unseenFails,
    stages: itp.stages.map((stage, index) => ({
      stage,
      number: index + 1,
      result: results.find(one => one.stageId === stage.id),
    })),
    defects: oldestFirst(await reader.list(defectType, under)),
    attachments: oldestFirst(await reader.list(itpAttachmentType, under)),
  };
}

export type Inspection = Awaited<ReturnType<typeof readInspection>>;

/** An ITP as it stands now, with every re-inspection that follows from it. */
export async function readLot(reader: RecordReader, itpId: string) {
  const first = await readInspection(reader, itpId);
  const inspections = [first];
  for (const earlier of inspections) {
    const later = await readReinspections(reader, earlier.line);
    for (const line of oldestFirst(
      later.filter(one => one.status !== 'withdrawn'),
    )) {
      inspections.push(await readInspection(reader, line.itpId));
    }
  }
  const failures = failuresByItp({
    lines: inspections.map(one => one.line),
    unseenFails: inspections.flatMap(one => one.unseenFails),
    defects: inspections.flatMap(({ itp, defects }) =>
      defects.map(defect => ({
        itpId: itp.id,
        stageId: defect.sourceStageId ?? '',
        itemId: defect.sourceItemId ?? '',
        closed: defect.status === 'closed',
      })),
    ),
  });
  return { first, inspections, failures };
}

export type Lot = Awaited<ReturnType<typeof readLot>>;
