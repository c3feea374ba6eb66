import {
  itpSummaryType,
  registerPlace,
  type ItpSummary,
  type Outstanding,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import {
  placesOf,
  SUSPECTS,
  type LineFilter,
} from '../../../infrastructure/records/lotStandings';
import { standingsOf, type ItpStanding } from './readItps';

/** A project's ITPs, newest first; or with a template, its register in lot order. */
export interface ItpScope {
  projectId: string;
  templateId?: string;
  search?: string;
}

const CURRENT: ItpSummary['status'][] = [
  'open',
  'open_failed',
  'held',
  'held_failed',
  'complete',
  'complete_failed',
];

const STATUSES = {
  all: CURRENT,
  failed: CURRENT,
  awaited: CURRENT,
  ncr: CURRENT,
  open: ['open', 'open_failed', 'held', 'held_failed'],
  hold: ['open', 'open_failed', 'held', 'held_failed'],
  complete: ['complete', 'complete_failed'],
  withdrawn: ['withdrawn'],
} satisfies Record<string, ItpSummary['status'][]>;

export type ItpFilter = keyof typeof STATUSES;

export const ITP_FILTERS: Record<ItpFilter, string> = {
  all: 'All',
  open: 'Open',
  hold: 'Hold point',
  failed: 'Failed',
  awaited: 'Results awaited',
  ncr: 'NCR open',
  complete: 'Complete',
  withdrawn: 'Withdrawn',
};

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

const OUTSTANDING = {
  failed: 'failure',
  awaited: 'result',
  ncr: 'ncr',
} satisfies Record<string, Outstanding['kind']>;

type OutstandingFilter = keyof typeof OUTSTANDING;

const isOfOutstanding = (filter: ItpFilter): filter is OutstandingFilter =>
  filter in OUTSTANDING;

async function findOutstanding(
  records: LocalRecords,
  scope: ItpScope,
  filter: OutstandingFilter,
) {
  const kind = OUTSTANDING[filter];
  const place = await placesOf(
    records,
    within({ ...scope, search: '' }),
    await SUSPECTS[kind](records, scope.projectId),
  );
  const suspect = { ...passing(scope, 'all'), by: { place } };
  const itps = place[0]
    ? await standingsOf(
        records,
        await readLines(records, scope, suspect, EVERY_ITP),
      )
    : [];
  return itps.filter(itp => itp.outstanding.some(one => one.kind === kind));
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
  isOfOutstanding(filter)
    ? findOutstanding(records, scope, filter)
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
    failed: (await findOutstanding(records, scope, 'failed')).length,
    awaited: (await findOutstanding(records, scope, 'awaited')).length,
    ncr: (await findOutstanding(records, scope, 'ncr')).length,
  };
}

/** Those that a subcontractor can be given, in the register's order. */
export async function readOpenLots(records: LocalRecords, scope: ItpScope) {
  const open = passing(scope, 'open');
  const lines = await records.inOrder(itpSummaryType, open, EVERY_ITP, 'place');
  return lines.filter(line => !line.correction);
}
