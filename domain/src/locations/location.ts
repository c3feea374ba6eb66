import { refuse } from '../errors';
import { itpSummaryType } from '../itp/summary';
import {
  defineRecord,
  field,
  notInDiary,
  STAFF,
  type RecordOf,
  type RecordReader,
  type RuleContext,
} from '../records';
import { locationKey, locationOf } from './names';
import { LocationTree, lookupKey, orderKey } from './tree';

export const MOST_LEVELS = 8;

const fields = {
  projectId: field.project(),
  /** Its own name, without those of the locations that it is in. */
  name: field.text('Name'),
  parentId: field.ref('Inside', 'location').optional(),
};

export type SiteLocation = RecordOf<typeof fields>;

/** That location and those that it is in, the nearest first. */
export async function readLineage(
  reader: RecordReader,
  id: string | null,
): Promise<SiteLocation[]> {
  const lineage: SiteLocation[] = [];
  let next = id && (await reader.get(locationType, id));
  while (next && !lineage.map(one => one.id).includes(next.id)) {
    lineage.push(next);
    next = next.parentId && (await reader.get(locationType, next.parentId));
  }
  return lineage;
}

/** Whatever is put in a withdrawn location puts it back, so that withdrawing hides no work. */
export function putBack(
  lineage: readonly SiteLocation[],
  { put }: Pick<RuleContext<unknown>, 'put'>,
) {
  for (const one of lineage.filter(({ withdrawn }) => withdrawn)) {
    put(locationType, { ...one, withdrawn: false, withdrawnReason: '' });
  }
}

/** Whether it holds other locations, or ITPs. */
async function isInUse(reader: RecordReader, { id, projectId }: SiteLocation) {
  const inside = await reader.list(locationType, { by: { parentId: id } });
  return (
    inside.length > 0 ||
    (await reader.list(itpSummaryType, { projectId })).some(
      line => line.status !== 'withdrawn' && locationOf(line) === id,
    )
  );
}

async function checkNameIsFree(reader: RecordReader, own: SiteLocation) {
  const { id, projectId, parentId, name } = own;
  const by = { name: lookupKey(name) };
  const taken = (await reader.list(locationType, { projectId, by })).some(
    one =>
      one.id !== id &&
      one.parentId === parentId &&
      locationKey(one.name) === locationKey(name),
  );
  if (taken) {
    throw refuse.invalid(`There is already a location named ${name} there.`);
  }
}

export const locationType = defineRecord(fields, {
  table: 'location',
  noun: 'location',
  title: location => location.name,
  writers: STAFF,
  withdrawable: true,
  indexes: {
    name: location => lookupKey(location.name),
    parentId: location => location.parentId,
    order: orderKey,
  },
  async rules(location, context): Promise<SiteLocation> {
    const { before, reader, receipt, actor, lose } = context;
    if (location.withdrawn) {
      if (before && !before.withdrawn && (await isInUse(reader, location))) {
        throw refuse.invalid(
          `${location.name} holds ITPs or other locations, so it cannot be withdrawn.`,
        );
      }
      return location;
    }
    const above = await readLineage(reader, location.parentId);
    if (before && above.some(({ id }) => id === location.id)) {
      if (!receipt || location.parentId === location.id) {
        throw refuse.invalid('A location cannot be moved inside itself.');
      }
      // Two people have each moved one location into the other.
      lose({
        reason: 'moved_on',
        path: 'parentId',
        label: fields.parentId.is.label,
        standing: before.parentId,
        standingBy: null,
        other: location.parentId,
        otherBy: actor.memberId,
        restore: null,
      });
      return { ...location, parentId: before.parentId };
    }
    if (location.parentId !== before?.parentId && above.length >= MOST_LEVELS) {
      throw refuse.invalid(`Locations go at most ${MOST_LEVELS} levels deep.`);
    }
    // Two devices may each give a name in good faith, so only the device refuses it.
    if (before && !receipt) {
      await checkNameIsFree(reader, location);
    }
    putBack(above, context);
    return location;
  },
  diary: notInDiary,
});

export const readLocationTree = async (
  reader: RecordReader,
  projectId: string,
) =>
  new LocationTree(
    await reader.list(locationType, { projectId, withdrawn: 'also' }),
  );
