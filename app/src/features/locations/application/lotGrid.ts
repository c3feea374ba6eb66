import {
  counted,
  grouped,
  itpTemplateType,
  itpType,
  locationType,
  readLocationTree,
  type LocationTree,
  type PlacedLocation,
} from '@site-records/domain';
import type { LocalFilter } from '../../../infrastructure/records/localFilter';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { readBranch } from '../../../infrastructure/records/readBranch';
import { readFirstLocations } from './readFirstLocations';
import {
  byUrgency,
  readLots,
  readUnsettledLots,
  type Lot,
  type LotState,
} from './readLots';

export const LOT_FILTERS = {
  all: { title: 'All', states: null },
  toVerify: { title: 'To verify', states: ['toVerify'] },
  withOthers: { title: 'With others', states: ['withOthers'] },
  results: { title: 'Results due', states: ['result'] },
  conditions: { title: 'Conditions', states: ['condition'] },
  failed: { title: 'Failed', states: ['failure', 'ncr'] },
} satisfies Record<string, { title: string; states: LotState[] | null }>;

export type LotFilter = keyof typeof LOT_FILTERS;

export interface GridScope {
  projectId: string;
  /** With all that is in it. */
  locationId?: string;
}

export interface GridRow {
  id: string;
  name: string;
  fullName: string;
  /** Below the top of the grid. */
  depth: number;
  /** Whether other locations are in it. */
  holdsOthers: boolean;
  /** The most pressing first. */
  lots: Lot[];
}

const passes = (filter: LotFilter) => (lot: Lot) =>
  LOT_FILTERS[filter].states?.some(state => lot.states.includes(state)) ?? true;

const idsOf = (locations: readonly PlacedLocation[]) =>
  locations.map(one => one.id);

const idsWithin = (tree: LocationTree, id?: string) =>
  id ? idsOf(tree.within(id)) : undefined;

/** Given no locations, it only counts the lots that are plainly complete, as `others`. */
const lotsIn = async (
  records: LocalRecords,
  projectId: string,
  locationIds?: string[],
) =>
  locationIds
    ? { lots: await readLots(records, projectId, locationIds), others: 0 }
    : readUnsettledLots(records, projectId);

/** The templates that are in use there, by their document numbers, and then in the order that they were added. */
async function readColumns(
  records: LocalRecords,
  projectId: string,
  locationId?: string[],
) {
  const all = await records.pick(
    itpTemplateType,
    {},
    'id',
    'name',
    'documentNumber',
    'createdAt',
  );
  const usedBy = (filter: LocalFilter<'templateId' | 'locationId'>) =>
    records.keys(itpType, { projectId, ...filter }, 'templateId');
  // The index alone answers this, unless it must leave out withdrawn ITPs.
  const ever = await usedBy({
    by: locationId ? { locationId } : { templateId: all.map(one => one.id) },
    withdrawn: locationId ? undefined : 'also',
  });
  const doubtful = await usedBy({ withdrawn: 'only' });
  const sure = await usedBy({ by: { templateId: doubtful } });
  return all
    .filter(
      ({ id }) =>
        ever.includes(id) && (!doubtful.includes(id) || sure.includes(id)),
    )
    .sort(
      (a, b) =>
        (a.documentNumber ?? '').localeCompare(b.documentNumber ?? '', 'en', {
          numeric: true,
        }) || a.createdAt.localeCompare(b.createdAt),
    )
    .map(({ id, name }, index) => ({ id, title: name, number: index + 1 }));
}

/** The first locations, each with its lots. Under a filter, all those that have a lot which passes it. */
export async function readGrid(
  records: LocalRecords,
  limit: number,
  { projectId, locationId }: GridScope,
  filter: LotFilter,
) {
  const whole = filter === 'all';
  const tree =
    whole && !locationId
      ? await readFirstLocations(records, projectId, limit)
      : await readLocationTree(records, projectId);
  const scope = idsWithin(tree, locationId);
  const within = tree.within(locationId);
  const shown = whole ? within.slice(0, limit) : within;
  const { lots } = await lotsIn(
    records,
    projectId,
    whole ? idsOf(shown) : scope,
  );
  const at = grouped(
    lots
      .filter(passes(filter))
      .sort((a, b) => byUrgency(a.states[0], b.states[0])),
    lot => lot.locationId,
  );
  const rows = shown.map(({ id, name, fullName, depth }, index): GridRow => ({
    id,
    fullName,
    name: whole ? name : fullName,
    depth: whole ? depth - (within[0]?.depth ?? 0) : 0,
    holdsOthers: within[index + 1]?.parentId === id,
    lots: at.get(id) ?? [],
  }));
  return {
    rows: whole ? rows : rows.filter(row => row.lots.length > 0),
    columns: await readColumns(records, projectId, scope),
    any: tree.all.length > 0,
    nested: tree.all.length >= limit || tree.all.some(one => one.depth > 0),
  };
}

/** How many lots pass each filter, and how many have nothing left to do. */
export async function countLots(
  records: LocalRecords,
  { projectId, locationId }: GridScope,
) {
  const scope = locationId
    ? idsWithin(await readBranch(records, locationId), locationId)
    : undefined;
  const { lots, others } = await lotsIn(records, projectId, scope);
  const filters = Object.keys(LOT_FILTERS) as LotFilter[];
  const total = lots.length + others;
  return {
    passing: filters.map(
      one =>
        [one, one === 'all' ? total : lots.filter(passes(one)).length] as const,
    ),
    total,
    complete: others + lots.filter(lot => lot.states[0] === 'complete').length,
  };
}

export const summariseLocations = async (
  records: LocalRecords,
  projectId: string,
) => counted(await records.count(locationType, { projectId }), 'location');
