import {
  itpSummaryId,
  itpSummaryType,
  ncrType,
  registerPlace,
  type ItpSummary,
  type Outstanding,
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
  awaited: CURRENT,
  ncr: CURRENT,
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
  awaited: 'Results awaited',
  ncr: 'NCR open',
  complete: 'Complete',
  withdrawn: 'Withdrawn',
};

type LineFilter = LocalFilter<'place' | 'heldIn' | 'awaitingIn'>;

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

type Suspects = (
  records: LocalRecords,
  scope: ItpScope,
) => Promise<LineFilter[]>;

/** For each filter of what is outstanding: its kind, and the only lines on whose lots there can be any. */
const OUTSTANDING = {
  failed: {
    kind: 'failure',
    async suspects(records, scope) {
      const ids = (await readConflictedStages(records, scope.projectId))
        .filter(stage => stage.unseenFails.length > 0)
        .map(stage => itpSummaryId(stage.itpId));
      return [passing(scope, 'failed'), { ...within(scope), ids }];
    },
  },
  awaited: {
    kind: 'result',
    async suspects(_records, scope) {
      const { by, ...rest } = within(scope);
      return [{ ...rest, by: { ...by, awaitingIn: scope.projectId } }];
    },
  },
  ncr: {
    kind: 'ncr',
    async suspects(records, scope) {
      const by = { openIn: scope.projectId };
      const itpIds = await records.keys(ncrType, { by }, 'itpId');
      return [{ ...within(scope), ids: itpIds.map(itpSummaryId) }];
    },
  },
} satisfies Record<string, { kind: Outstanding['kind']; suspects: Suspects }>;

type OutstandingFilter = keyof typeof OUTSTANDING;

const isOfOutstanding = (filter: ItpFilter): filter is OutstandingFilter =>
  filter in OUTSTANDING;

async function findOutstanding(
  records: LocalRecords,
  scope: ItpScope,
  filter: OutstandingFilter,
) {
  const { kind, suspects } = OUTSTANDING[filter];
  const place: string[] = [];
  for (const some of await suspects(records, { ...scope, search: '' })) {
    place.push(...(await records.keys(itpSummaryType, some, 'place')));
  }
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
