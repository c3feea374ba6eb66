import {
  defectType,
  diaryDayType,
  locationOf,
  stillThere,
} from '@site-records/domain';
import {
  countPhotos,
  findPhotos,
} from '../../../infrastructure/records/findPhotos';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { readBranch } from '../../../infrastructure/records/readBranch';
import { readItpsAt } from './readLots';

const PHOTOS_SHOWN = 6;

async function readDefects(
  records: LocalRecords,
  projectId: string,
  locationIds: readonly string[],
) {
  const there = new Set<string | null>(locationIds);
  const all = await records.pick(
    defectType,
    { projectId, mayBeAt: locationIds },
    'id',
    'location',
    'locationId',
  );
  const ids = all
    .filter(one => there.has(locationOf({ ...one, projectId })))
    .map(one => one.id);
  const defects = (await records.list(defectType, { ids })).reverse();
  const closed = defects.filter(one => one.status === 'closed');
  return [...defects.filter(one => one.status !== 'closed'), ...closed];
}

async function readWork(
  records: LocalRecords,
  projectId: string,
  there: ReadonlySet<string | null>,
) {
  const days = await records.pick(diaryDayType, { projectId }, 'date', 'work');
  return days
    .sort((a, b) => (a.date < b.date ? 1 : -1))
    .flatMap(({ date, work }) =>
      // A day that 0.1.0 stored has none.
      stillThere(work ?? [])
        .filter(row => row.locations.some(({ id }) => there.has(id)))
        .map(row => ({ ...row, date })),
    );
}

/** All that is recorded at a location, and at those inside it. */
export async function readLocation(
  records: LocalRecords,
  projectId: string,
  id: string,
) {
  const tree = await readBranch(records, id);
  const inside = tree.within(id).filter(one => one.id !== id);
  const locationIds = [id, ...inside.map(one => one.id)];
  const there = new Set(locationIds);
  const photos = { projectId, locationIds };
  return {
    fullName: tree.get(id)?.fullName ?? '',
    parent: tree.get(tree.get(id)?.parentId),
    children: inside.filter(one => one.parentId === id),
    itps: await readItpsAt(records, projectId, locationIds),
    defects: await readDefects(records, projectId, locationIds),
    work: await readWork(records, projectId, there),
    photoIds: (await findPhotos(records, PHOTOS_SHOWN, photos)).map(
      one => one.id,
    ),
    photoCount: await countPhotos(records, photos),
  };
}
