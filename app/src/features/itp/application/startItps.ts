import {
  itpTemplateType,
  itpType,
  onlyItems,
  readLocationTree,
  readWordings,
  refuse,
  type ItemAddress,
  type Itp,
  type NewLocation,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { planLocations } from '../../../infrastructure/records/locations';
import { creating } from '../../../infrastructure/records/recordWriter';
import { readLastTemplateId } from './register';

/** Starts an ITP on each lot, all or none, each with its own copy of the template's wording. Returns their ids. */
export async function startItps(
  { records, writer }: Device,
  start: Pick<Itp, 'projectId' | 'templateId'>,
  /** Each a location, or the name of one. */
  locations: readonly (string | NewLocation)[],
): Promise<string[]> {
  const template = await records.get(itpTemplateType, start.templateId);
  if (!template) {
    throw refuse.notFound('That template');
  }
  // The server accepts such an ITP, since it may have been started offline before the template was retired.
  if (template.status === 'removed') {
    throw refuse.invalid(
      `“${template.name}” is retired. Choose another template.`,
    );
  }
  const { version: templateVersion, stages } = template;
  const lots = await planLocations(records, start.projectId, plan =>
    locations.map(one => (typeof one === 'string' ? plan.lot(one) : one)),
  );
  const edits = lots.chosen.map(({ id: locationId, fullName: location }) =>
    creating(itpType, {
      ...start,
      location,
      locationId,
      templateVersion,
      stages,
    }),
  );
  await writer.commit([...lots.edits, ...edits]);
  return edits.map(edit => edit.recordId);
}

/** The ids of the locations that already have an ITP on this template. */
export const readStartedLots = (
  records: LocalRecords,
  { projectId, templateId }: Pick<Itp, 'projectId' | 'templateId'>,
) => records.keys(itpType, { projectId, by: { templateId } }, 'locationId');

/** The template to offer first, which is the one last used in the project or the only one, and the project's locations. */
export async function readLikelyTemplate(
  records: LocalRecords,
  projectId: string,
) {
  const offered = await records.list(itpTemplateType, { statuses: ['active'] });
  const lastId = await readLastTemplateId(records, projectId);
  const likely = offered.find(
    ({ id }) => id === lastId || offered.length === 1,
  );
  return {
    none: offered.length === 0,
    likelyId: likely?.id ?? '',
    tree: await readLocationTree(records, projectId),
  };
}

/** The failed items in the ITP's own wording or, once none of those is left, in the version that has them. */
async function failedStages(
  records: LocalRecords,
  itp: Itp,
  failed: readonly ItemAddress[],
) {
  const wordings = await readWordings(records, itp);
  const parts = wordings.map(({ stages }) => onlyItems(stages, failed));
  return parts.find(stages => stages.length > 0) ?? [];
}

/** Starts a new ITP that refers to this one, for the failed items given or else for all. Returns its id. */
export const reinspect = async (
  { records, writer }: Device,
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
    stages: failed ? await failedStages(records, itp, failed) : itp.stages,
  });
