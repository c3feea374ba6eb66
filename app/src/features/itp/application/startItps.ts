import {
  itpSummaryType,
  itpTemplateType,
  itpType,
  lotKey,
  onlyItems,
  refuse,
  type ItemAddress,
  type Itp,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { creating } from '../../../infrastructure/records/recordWriter';

/** Starts an ITP on each lot, all or none, each with its own copy of the template's wording. Returns their ids. */
export async function startItps(
  { records, writer }: Device,
  start: Pick<Itp, 'projectId' | 'templateId'>,
  locations: readonly string[],
): Promise<string[]> {
  const template = await records.get(itpTemplateType, start.templateId);
  if (!template) {
    throw refuse.notFound('That template');
  }
  const { version: templateVersion, stages } = template;
  const edits = locations.map(location =>
    creating(itpType, { ...start, location, templateVersion, stages }),
  );
  await writer.commit(edits);
  return edits.map(edit => edit.recordId);
}

/** The `lotKey` of each lot that already has an ITP on this template. */
export const readStartedLots = async (
  records: LocalRecords,
  projectId: string,
  templateId: string,
) =>
  (await records.list(itpSummaryType, { projectId }))
    .filter(line => line.templateId === templateId)
    .map(line => lotKey(line.location));

/** Starts a new ITP that refers to this one, for the failed items given or else for all. Returns its id. */
export const reinspect = (
  { writer }: Device,
  itp: Itp,
  reason: string,
  failed?: readonly ItemAddress[],
) =>
  writer.create(itpType, {
    projectId: itp.projectId,
    templateId: itp.templateId,
    location: itp.location,
    previousItpId: itp.id,
    reinspectionReason: reason,
    reinspectionScope: failed ? 'failed' : 'all',
    stages: failed ? onlyItems(itp.stages, failed) : itp.stages,
  });
