import { newId, swmsType, swmsVersions, type Swms } from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { keepAtHand } from '../../../infrastructure/files/keepAtHand';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';

export const summariseSwms = async (records: LocalRecords, projectId: string) =>
  `${await records.count(swmsType, { projectId, statuses: ['current'] })} SWMS`;

export const readCurrentSwms = async (
  records: LocalRecords,
  projectId: string,
) =>
  (await records.list(swmsType, { projectId, statuses: ['current'] })).sort(
    (a, b) => a.activity.localeCompare(b.activity),
  );

/** So that a worker can read what they acknowledge with no signal. */
export const keepSwmsAtHand = (device: Device) =>
  keepAtHand(device, swmsType, async (records, projectId) =>
    (await readCurrentSwms(records, projectId)).map(swms => swms.fileId),
  );

/** Returns its id. It is sent with the number that it gets here, so that it keeps its place if it is resent after a restore. */
export async function addSwms(
  { records, writer }: Device,
  swms: Pick<Swms, 'projectId' | 'activity' | 'version'> & { fileId?: string },
): Promise<string> {
  const [replaced] = await swmsVersions(records, swms);
  const version = replaced ? replaced.version + 1 : swms.version;
  return writer.create(swmsType, { ...swms, version });
}

/** `memberId` is null for a named worker who has no account. */
export const acknowledgeSwms = (
  { writer }: Device,
  swms: Seen<Swms>,
  who: { name: string; memberId: string | null },
) =>
  writer.update(swmsType, swms, {
    acknowledgements: [{ id: newId(), ...who }],
  });
