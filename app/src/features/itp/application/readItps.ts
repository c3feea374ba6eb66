import {
  counted,
  itpStageResultType,
  itpType,
  projectType,
  readCorrected,
  readEarlierHolds,
  readFamily,
  unsignedKey,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { standingsOf } from '../../../infrastructure/records/lotStandings';

export * from '../../../infrastructure/records/lotStandings';

export const summariseItps = async (records: LocalRecords, projectId: string) =>
  counted(
    await records.count(itpType, { projectId, statuses: ['open'] }),
    'open ITP',
  );

/** The ITPs with a stage to verify. One read serves every row of a list. */
export const readSubmittedItps = (records: LocalRecords, projectId: string) =>
  records.keys(
    itpStageResultType,
    { by: { unsigned: unsignedKey(projectId, 'submitted') } },
    'itpId',
  );

/** How one ITP stands, with the ITP that it re-inspects and those that re-inspect it. */
export async function readStanding(records: LocalRecords, itpId: string) {
  const family = await standingsOf(records, await readFamily(records, itpId));
  const own = family.find(({ line }) => line.itpId === itpId);
  const lines = family.map(({ line }) => line);
  return own
    ? {
        ...own,
        family: lines,
        previous:
          lines.find(line => line.itpId === own.line.previousItpId) ?? null,
        reinspections: family.filter(one => one.line.previousItpId === itpId),
      }
    : null;
}

/** The ITP with its wording, and the earlier hold points that bind a re-inspection, or the stage that a correction restates. */
export async function readItp(records: LocalRecords, itpId: string) {
  const itp = await records.get(itpType, itpId);
  const project = itp && (await records.get(projectType, itp.projectId));
  return (
    itp &&
    project && {
      itp,
      timeZone: project.timeZone,
      earlierHolds: await readEarlierHolds(records, itp),
      corrected: await readCorrected(records, itp),
    }
  );
}
