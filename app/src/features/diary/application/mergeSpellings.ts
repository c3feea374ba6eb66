import {
  looseName,
  readNames,
  refuse,
  spellingId,
  spellingType,
  type Spelling,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { updating } from '../../../infrastructure/records/recordWriter';

type Named = Pick<Spelling, 'projectId' | 'list' | 'name'>;

async function pointing({ records }: Device, from: Named, sameAs: string) {
  const id = spellingId(from);
  const held = await records.get(spellingType, id);
  const payload = held ? { sameAs } : { ...from, sameAs };
  return updating(spellingType, held ?? { id, seq: 0 }, payload);
}

/** Makes one name count as another. Given one of its own other spellings, that becomes the name. */
export async function mergeSpelling(
  device: Device,
  from: Named,
  sameAs: string,
): Promise<void> {
  if (sameAs === from.name) {
    throw refuse.invalid('That is the same name. Choose or type another.');
  }
  const names = (await readNames(device.records, from.projectId))[from.list];
  const turnsRound =
    names.key(sameAs) === names.key(from.name) &&
    looseName(sameAs) !== looseName(from.name);
  await device.writer.commit([
    await pointing(device, from, sameAs),
    ...(turnsRound
      ? [await pointing(device, { ...from, name: sameAs }, '')]
      : []),
  ]);
}

/** Undoes a merge. */
export const partSpelling = async (device: Device, spelling: Named) =>
  device.writer.commit([await pointing(device, spelling, '')]);
