import {
  failedItems,
  itpSummaryId,
  itpSummaryType,
  lotKey,
  registerPlace,
  type ItpSummary,
} from '@site-records/domain';
import { type LocalFilter } from '../../../infrastructure/records/localFilter';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import {
  readConflictedStages,
  standingsOf,
  type ItpStanding,
} from './readItps';

/** A project's ITPs, newest first; or with a template, its register in lot order. */
export interface ItpScope {
  projectId: string;
  templateId?: string;
  search?: string;
}

const STATUSES = {
  all: [
    'open',
    'open_failed',
    'held',
    'held_failed',
    'complete',
    'complete_failed',
  ],
  open: ['open', 'open_failed', 'held', 'held_failed'],
  hold: ['open', 'open_failed', 'held', 'held_failed'],
  failed: ['open_failed', 'held_failed', 'complete_failed'],
  complete: ['complete', 'complete_failed'],
  withdrawn: ['withdrawn'],
} satisfies Record<string, ItpSummary['status'][]>;

export type ItpFilter = keyof typeof STATUSES;

export const ITP_FILTERS: Record<ItpFilter, string> = {
  all: 'All',
  open: 'Open',
  hold: 'Hold point',
  failed: 'Failed',
  complete: 'Complete',
  withdrawn: 'Withdrawn',
};

type LineFilter = LocalFilter<'place' | 'heldIn'>;

function within({ projectId, templateId, search = '' }: ItpScope): LineFilter {
  const from =
    templateId && registerPlace({ projectId, templateId, location: '' });
  return {
    projectId,
    by: from ? { place: { from, to: `${from}\u{10ffff}` } } : {},
    search: {
      text: search,
      fields: ['location', 'name'],
      codeFields: ['reference'],
    },
  };
}

function passing(scope: ItpScope, filter: ItpFilter): LineFilter {
  const { by, ...rest } = within(scope);
  return {
    ...rest,
    by: filter === 'hold' ? { ...by, heldIn: scope.projectId } : by,
    statuses: STATUSES[filter],
  };
}

/** Register lines, and never the ITPs' wording or results. Lots that were started together go in lot order. */
const readLines = (
  records: LocalRecords,
  { templateId }: ItpScope,
  filter: LineFilter,
  limit: number,
) =>
  templateId
    ? records.inOrder(itpSummaryType, filter, limit, 'place')
    : records.newest(itpSummaryType, filter, limit, 'place');

/** Only on a lot where an item failed, or that had a conflict, can a failure be outstanding. */
async function findFailed(records: LocalRecords, scope: ItpScope) {
  const ids = (await readConflictedStages(records, scope.projectId))
    .filter(stage => stage.unseenFails.length > 0)
    .map(stage => itpSummaryId(stage.itpId));
  const anyWords = { ...scope, search: '' };
  const place = [
    ...(await records.keys(
      itpSummaryType,
      passing(anyWords, 'failed'),
      'place',
    )),
    ...(await records.keys(
      itpSummaryType,
      { ...within(anyWords), ids },
      'place',
    )),
  ];
  const suspect = { ...passing(scope, 'all'), by: { place } };
  const itps = await standingsOf(
    records,
    await readLines(records, scope, suspect, EVERY_ITP),
  );
  return itps.filter(itp => failedItems(itp.outstanding).length > 0);
}

/** As a limit. */
export const EVERY_ITP = -1;

/** How the first ITPs in scope stand. */
export const findItps = async (
  records: LocalRecords,
  limit: number,
  scope: ItpScope,
  filter: ItpFilter,
): Promise<ItpStanding[]> =>
  filter === 'failed'
    ? findFailed(records, scope)
    : standingsOf(
        records,
        await readLines(records, scope, passing(scope, filter), limit),
      );

/** How many pass each filter, and how many lots they are on. */
export async function countItps(records: LocalRecords, scope: ItpScope) {
  const totals = await records.countByStatus(itpSummaryType, within(scope));
  const itps = (filter: ItpFilter) =>
    STATUSES[filter].reduce((sum, one) => sum + (totals.get(one) ?? 0), 0);
  const lots = async (filter: ItpFilter) =>
    scope.templateId
      ? (await records.keys(itpSummaryType, passing(scope, filter), 'place'))
          .length
      : itps(filter);
  return {
    all: itps('all'),
    open: itps('open'),
    hold: await records.count(itpSummaryType, passing(scope, 'hold')),
    complete: itps('complete'),
    withdrawn: itps('withdrawn'),
    lots: await lots('all'),
    openLots: await lots('open'),
    failed: (await findFailed(records, scope)).length,
  };
}

/** The `lotKey` of each lot that already has an ITP on this template. */
export async function readStartedLots(
  records: LocalRecords,
  scope: Required<Omit<ItpScope, 'search'>>,
): Promise<string[]> {
  const rows = scope.templateId
    ? await records.pick(itpSummaryType, passing(scope, 'all'), 'location')
    : [];
  return rows.map(({ location }) => lotKey(location));
}

/** Those that a subcontractor can be given, in the register's order. */
export async function readOpenLots(records: LocalRecords, scope: ItpScope) {
  const open = passing(scope, 'open');
  const lines = await records.inOrder(itpSummaryType, open, EVERY_ITP, 'place');
  return lines.filter(line => !line.correction);
}
