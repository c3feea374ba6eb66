import {
  asBag,
  chunked,
  counted,
  dotted,
  grouped,
  itpTitle,
  itpType,
  projectType,
  recordTypeOf,
  siteDate,
  siteDaysSpan,
  type PhotoSource,
} from '@site-records/domain';
import {
  countPhotos,
  findPhotos,
  recordsShowing,
  type PhotoFilter,
} from '../../../infrastructure/records/findPhotos';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { PHOTO_TYPES } from '../../../infrastructure/records/photoMarks';
import { readBranch } from '../../../infrastructure/records/readBranch';

const NAMED = {
  itps: [...PHOTO_TYPES.values()]
    .filter(type => type.fields.itpId)
    .map(type => type.table),
  defects: ['defect'],
  diary: ['sitePhoto', 'delivery', 'delay', 'siteInstruction'],
};

const OTHERS = [...PHOTO_TYPES.keys()].filter(
  table => !Object.values(NAMED).flat().includes(table),
);

interface Source {
  title: string;
  source?: PhotoSource;
  tables?: string[];
}

export const SOURCES = {
  any: { title: 'Any source' },
  itps: { title: 'ITPs', tables: NAMED.itps },
  defects: { title: 'Defects', tables: NAMED.defects },
  diary: { title: 'Diary', tables: NAMED.diary },
  others: { title: 'Other records', tables: OTHERS },
  camera: { title: 'Taken with the camera', source: 'camera' },
  library: { title: 'From the library', source: 'library' },
} satisfies Record<string, Source>;

export interface Sought {
  projectId: string;
  locationId?: string;
  /** The site's dates. */
  first?: string | null;
  last?: string | null;
  source?: keyof typeof SOURCES;
  search?: string;
}

async function filterFor(records: LocalRecords, sought: Sought) {
  const { projectId, locationId, first, last, search } = sought;
  const { timeZone = 'UTC' } =
    (await records.get(projectType, projectId)) ?? {};
  const { source, tables }: Source = SOURCES[sought.source ?? 'any'];
  const tree = locationId && (await readBranch(records, locationId));
  const filter: PhotoFilter = {
    projectId,
    source,
    tables,
    search,
    from: first ? siteDaysSpan(first, first, timeZone).from : undefined,
    until: last ? siteDaysSpan(last, last, timeZone).until : undefined,
    locationIds: tree ? tree.within(locationId).map(one => one.id) : undefined,
  };
  return { filter, timeZone };
}

/** The first photos that are sought, by the site's day, the latest first. */
export async function readGallery(
  records: LocalRecords,
  limit: number,
  sought: Sought,
) {
  const { filter, timeZone } = await filterFor(records, sought);
  const photos = await findPhotos(records, limit, filter);
  const days = grouped(photos, photo => siteDate(photo.at, timeZone));
  return [...days].map(([date, some]) => ({
    date,
    ids: some.map(photo => photo.id),
  }));
}

export const countGallery = async (records: LocalRecords, sought: Sought) =>
  countPhotos(records, (await filterFor(records, sought)).filter);

export const summarisePhotos = async (
  records: LocalRecords,
  projectId: string,
) => counted(await countPhotos(records, { projectId }), 'photo');

export interface GalleryRow {
  ids: string[];
  /** Set on a day's first row. */
  date?: string;
}

export const rowsOf = (
  days: readonly { date: string; ids: string[] }[],
  across: number,
): GalleryRow[] =>
  days.flatMap(({ date, ids }) =>
    chunked(ids, across).map((some, index) =>
      index === 0 ? { ids: some, date } : { ids: some },
    ),
  );

/** The records that show a photo, each with words for it. */
export async function readShownOn(records: LocalRecords, photoId: string) {
  const found = [];
  for (const { table, id } of await recordsShowing(records, photoId)) {
    const type = recordTypeOf(table);
    const record = await records.get(type, id);
    if (record) {
      const { itpId, location } = asBag(record);
      const itp = await records.get(itpType, String(itpId));
      const place = typeof location === 'string' && location;
      const where = itp ? itpTitle(itp) : place;
      found.push({ table, record, title: dotted(type.title(record), where) });
    }
  }
  return found;
}
