import {
  looseName,
  newId,
  refuse,
  seriesOf,
  swmsType,
  swmsVersions,
  type Swms,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { keepAtHand } from '../../../infrastructure/files/keepAtHand';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';

const IN_FORCE = ['current', 'clashing'];

export const summariseSwms = async (records: LocalRecords, projectId: string) =>
  `${await records.count(swmsType, { projectId, statuses: IN_FORCE })} SWMS`;

export const readCurrentSwms = async (
  records: LocalRecords,
  projectId: string,
) =>
  (await records.list(swmsType, { projectId, statuses: IN_FORCE })).sort(
    (a, b) => a.activity.localeCompare(b.activity),
  );

/** So that a worker can read what they acknowledge with no signal. */
export const keepSwmsAtHand = (device: Device) =>
  keepAtHand(device, swmsType, async (records, projectId) =>
    (await readCurrentSwms(records, projectId)).map(swms => swms.fileId),
  );

const idsInForce = (versions: readonly Swms[]) =>
  versions.filter(({ status }) => status !== 'superseded').map(({ id }) => id);

/** Supersedes the versions that this device knows of, and returns the new one's id. With `seriesId`, the activity may be reworded. */
export async function addSwms(
  { records, writer }: Device,
  swms: Pick<Swms, 'projectId' | 'activity' | 'version'> & {
    fileId?: string;
    seriesId?: string;
  },
): Promise<string> {
  const versions = await swmsVersions(records, swms);
  const [replaced] = versions;
  const namesake = (await readCurrentSwms(records, swms.projectId)).find(
    one => looseName(one.activity) === looseName(swms.activity),
  );
  if (replaced && namesake && seriesOf(namesake) !== seriesOf(replaced)) {
    throw refuse.invalid(
      `${namesake.activity} has a SWMS of its own. Add the new version there.`,
    );
  }
  return writer.create(swmsType, {
    ...swms,
    version: replaced
      ? Math.max(...versions.map(one => one.version)) + 1
      : swms.version,
    seriesId: replaced && seriesOf(replaced),
    supersedes: idsInForce(versions),
  });
}

/** Makes one of the clashing versions current. */
export const chooseSwms = (
  { writer }: Device,
  swms: Seen<Swms>,
  rivals: readonly Swms[],
) =>
  writer.update(swmsType, swms, {
    supersedes: [
      ...new Set([...(swms.supersedes ?? []), ...rivals.map(({ id }) => id)]),
    ],
  });

/** `memberId` is null for a named worker who has no account. */
export const acknowledgeSwms = (
  { writer }: Device,
  swms: Seen<Swms>,
  who: { name: string; memberId: string | null },
) =>
  writer.update(swmsType, swms, {
    acknowledgements: [{ id: newId(), ...who }],
  });
