import { readLocations } from '@site-records/domain';
import type { Device } from '../app/src/infrastructure/di/device';
import { planLocations } from '../app/src/infrastructure/records/locations';

/** The part of the job that has yet to start. */
export async function seedLocations(device: Device, projectId: string) {
  const { edits } = await planLocations(device.records, projectId, plan =>
    readLocations('Rear block / Unit 11-13').map(path => plan.path(path)),
  );
  await device.writer.commit(edits);
}
