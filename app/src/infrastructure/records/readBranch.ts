import { LocationTree, locationType, readLineage } from '@site-records/domain';
import type { LocalRecords } from './localRecords';

/** A tree of one location, those that it is in and those inside it, without reading the rest. */
export async function readBranch(records: LocalRecords, id: string) {
  const lineage = await readLineage(records, id);
  const found = new Map(lineage.map(one => [one.id, one]));
  for (let parentId = [id]; parentId.length > 0;) {
    const inside = (
      await records.list(locationType, { by: { parentId }, withdrawn: 'also' })
    ).filter(one => !found.has(one.id));
    inside.forEach(one => found.set(one.id, one));
    parentId = inside.map(one => one.id);
  }
  return new LocationTree([...found.values()]);
}
