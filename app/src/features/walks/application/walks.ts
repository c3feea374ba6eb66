import {
  counted,
  safetyWalkType,
  starterWalk,
  walkTemplateType,
  type ItemResult,
  type SafetyWalk,
  type WalkTemplate,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import {
  keepSignature,
  type Signature,
} from '../../../infrastructure/files/keepSignature';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

export type Wording = Pick<WalkTemplate, 'name' | 'items'>;

/** Its id is null for the starter template. */
export type OfferedTemplate = Wording & { id: string | null };

export const summariseWalks = async (
  records: LocalRecords,
  projectId: string,
) => counted(await records.count(safetyWalkType, { projectId }), 'walk');

export const readWalkTemplates = async (
  records: LocalRecords,
): Promise<OfferedTemplate[]> => [
  ...(await records.list(walkTemplateType)),
  { id: null, ...starterWalk() },
];

/** Starts a walk with its own copy of the template's wording, and returns its id. */
export const startWalk = (
  { writer }: Device,
  projectId: string,
  { id: templateId, name, items }: OfferedTemplate,
) => writer.create(safetyWalkType, { projectId, templateId, name, items });

export interface ShownWalk {
  results: ItemResult[];
  seq: number;
}

/** Locks the walk with the results exactly as the signer saw them. */
export async function signWalk(
  device: Device,
  { id, projectId }: SafetyWalk,
  { results, seq }: ShownWalk,
  signature: Signature,
) {
  await device.writer.update(
    safetyWalkType,
    { id, seq },
    { results, ...(await keepSignature(device, projectId, signature)) },
  );
}
