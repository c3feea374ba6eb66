import {
  counted,
  safetyWalkType,
  starterWalk,
  walkTemplateType,
  type ItemResultPatch,
  type SafetyWalk,
  type WalkTemplate,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import {
  keepSignature,
  type Signature,
} from '../../../infrastructure/files/keepSignature';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';
import { updating } from '../../../infrastructure/records/recordWriter';

/** Its id is null for the starter template. */
export type OfferedTemplate = Pick<WalkTemplate, 'name' | 'items'> & {
  id: string | null;
};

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

/** What was still being entered when another device's signature arrived is kept as a conflict. */
export const recordWalkResults = (
  { writer }: Device,
  seen: { id: string; seq: number },
  results: ItemResultPatch[],
) =>
  writer.commit([
    { ...updating(safetyWalkType, seen, { results }), evenIfSigned: true },
  ]);

/** Locks the walk with the results exactly as the signer saw them. */
export async function signWalk(
  device: Device,
  { id, projectId }: SafetyWalk,
  { results, seq }: Seen<Pick<SafetyWalk, 'results'>>,
  signature: Signature,
) {
  await device.writer.update(
    safetyWalkType,
    { id, seq },
    { results, ...(await keepSignature(device, projectId, signature)) },
  );
}
