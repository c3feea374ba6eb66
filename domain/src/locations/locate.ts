import {
  field,
  type RecordReader,
  type RuleContext,
  type SiteRecord,
} from '../records';
import {
  locationType,
  putBack,
  readLineage,
  type SiteLocation,
} from './location';
import { firstLocationId, locationIdField, type Located } from './names';
import { LocationTree, lookupKey } from './tree';

/** The id of the location that some text means. It reads only those that the text may mean. */
async function findLocationId(
  reader: RecordReader,
  projectId: string,
  text: string,
) {
  const near = new Map<string, SiteLocation>();
  const by = { name: lookupKey(text) };
  for (const { id } of await reader.list(locationType, { projectId, by })) {
    (await readLineage(reader, id)).forEach(one => near.set(one.id, one));
  }
  return new LocationTree([...near.values()]).find(text)?.id;
}

/** The location that a lot becomes where there is none of its name. */
export const locationForLot = (
  {
    companyId,
    createdBy,
    createdAt,
    projectId,
    location,
  }: SiteRecord & Located,
  id = firstLocationId(projectId, location),
): SiteLocation => ({
  id,
  companyId,
  createdBy,
  createdAt,
  projectId,
  name: location,
  parentId: null,
  withdrawn: false,
  withdrawnReason: '',
});

/** The id of a new ITP's location. One that gives only a name finds its location by that, or adds it. */
export async function locateLot(
  lot: SiteRecord & Located,
  context: Pick<RuleContext<unknown>, 'reader' | 'put'>,
): Promise<string> {
  const { reader, put } = context;
  const id =
    lot.locationId ??
    (await findLocationId(reader, lot.projectId, lot.location)) ??
    firstLocationId(lot.projectId, lot.location);
  const lineage = await readLineage(reader, id);
  if (lineage.length === 0) {
    put(locationType, locationForLot(lot, id));
  }
  putBack(lineage, context);
  return id;
}

/** For a record whose location may be any words, or none. Its rules must call `followLocation`. */
export const locatedFields = {
  location: field.note('Location', { long: false }).addedLater(),
  locationId: locationIdField
    .mergedBy<string | null>((current = null) => current)
    .addedLater(),
};

/** Keeps `locationId` in step with the words: the location that came with them, or else the one that they start with, as "Unit 3, by the door" does. */
export async function followLocation<R extends Located>(
  record: R,
  { before, patch, reader }: RuleContext<R>,
): Promise<R> {
  const { projectId, location } = record;
  if (location === (before?.location ?? '')) {
    return record;
  }
  const [start = ''] = location.split(',');
  const locationId =
    (patch.locationId as string | null | undefined) ??
    (await findLocationId(reader, projectId, location)) ??
    (start === location
      ? undefined
      : await findLocationId(reader, projectId, start));
  return { ...record, locationId: locationId ?? null };
}
