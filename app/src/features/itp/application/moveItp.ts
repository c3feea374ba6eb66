import {
  carryResults,
  itpMoveType,
  itpStageResultType,
  itpTemplateType,
  itpType,
  readFamily,
  whyNotMove,
  type Itp,
  type ItpTemplate,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** The template, if it has a newer version that this ITP can still move to. */
export async function readNewerTemplate(records: LocalRecords, itpId: string) {
  const [line, ...reinspections] = await readFamily(records, itpId);
  if (!line || whyNotMove(line) || reinspections.length > 0) {
    return null;
  }
  const itp = await records.get(itpType, itpId);
  const template = await records.get(itpTemplateType, line.templateId);
  return itp && template && template.version > itp.templateVersion
    ? template
    : null;
}

/** What moving would do to the results so far. */
export async function readMove(records: LocalRecords, itpId: string) {
  const template = await readNewerTemplate(records, itpId);
  const itp = await records.get(itpType, itpId);
  if (!itp || !template) {
    return null;
  }
  const recorded = await records.list(itpStageResultType, { by: { itpId } });
  const { kept, setAside } = carryResults(itp, template.stages, recorded);
  return {
    template,
    keptCount: [...kept.values()].flat().length,
    setAside: [...setAside.values()].flat(),
    countersigned: recorded.some(
      one => one.countersignatures[0] && setAside.has(one.stageId),
    ),
  };
}

export const moveItp = (
  { writer }: Device,
  { id: itpId }: Pick<Itp, 'id'>,
  { version: templateVersion, stages }: ItpTemplate,
) => writer.create(itpMoveType, { itpId, templateVersion, stages });

/** The results that moving this ITP has set aside, each with its stage's title. */
export async function readSetAside(records: LocalRecords, itpId: string) {
  const itp = await records.get(itpType, itpId);
  const recorded = itp?.otherVersions[0]
    ? await records.list(itpStageResultType, { by: { itpId } })
    : [];
  return recorded.flatMap(({ stageTitle, setAside }) =>
    setAside.map(result => ({ ...result, stageTitle })),
  );
}
