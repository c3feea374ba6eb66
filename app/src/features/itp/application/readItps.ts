import {
  counted,
  grouped,
  itpStageResultType,
  itpType,
  projectType,
  signedStageIds,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

export const summariseItps = async (records: LocalRecords, projectId: string) =>
  counted(
    await records.count(itpType, { projectId, statuses: ['open'] }),
    'open ITP',
  );

/** A project's ITPs, newest first, each with the first stage that is not signed. */
export async function readItps(records: LocalRecords, projectId: string) {
  const stages = grouped(
    await records.list(itpStageResultType, { projectId }),
    stage => stage.itpId,
  );
  return (await records.list(itpType, { projectId })).reverse().map(itp => {
    const signed = signedStageIds(stages.get(itp.id) ?? []);
    return {
      itp,
      nextIndex: itp.stages.findIndex(stage => !signed.has(stage.id)),
    };
  });
}

export async function readItpRun(records: LocalRecords, itpId: string) {
  const itp = await records.get(itpType, itpId);
  const project = itp && (await records.get(projectType, itp.projectId));
  const stageResults = await records.list(itpStageResultType, {
    parentKey: itpId,
  });
  return itp && project && { itp, timeZone: project.timeZone, stageResults };
}

export type ItpRunData = NonNullable<Awaited<ReturnType<typeof readItpRun>>>;
