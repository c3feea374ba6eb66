import { createHash } from 'node:crypto';
import type { Actor } from '@site-records/domain';
import type { ServerContext } from '../context';
import type { LedgerTransaction } from '../storage/ledger';
import {
  concerns,
  keyOf,
  reachOf,
  readVisible,
  rowsOf,
  type RecordRow,
} from './subcontractorReach';

/** Past this many changes, reading the view afresh costs less than sifting them. */
const SIFTED_CHANGES = 500;

/** When a record last changed for this member. A null digest means that it was taken from them. */
type Mark = [version: number, digest: string | null];

interface Contents {
  projectIds: string[];
  /** Records that are not shown, yet change the view when they change. */
  watched: string[];
  marks: Record<string, Mark>;
}

/** What one subcontractor has been shown. Its version rises with each record that comes, changes or goes. */
interface View {
  /** The company's counter when the view was last known to be right. */
  counter: number;
  version: number;
  contents: Contents;
}

const NO_VIEW: View = {
  counter: -1,
  version: 0,
  contents: { projectIds: [], watched: [], marks: {} },
};

const digestOf = ({ data }: RecordRow) =>
  createHash('sha256').update(data).digest('base64').slice(0, 16);

async function loadView(
  { trx, companyId }: LedgerTransaction,
  memberId: string,
): Promise<View> {
  const row = await trx
    .selectFrom('subcontractorViews')
    .select(['counter', 'version', 'contents'])
    .where('companyId', '=', companyId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return row ? { ...row, contents: JSON.parse(row.contents) } : NO_VIEW;
}

async function isStale(tx: LedgerTransaction, memberId: string, view: View) {
  if (view === NO_VIEW) {
    return true;
  }
  const changed = await rowsOf(tx)
    .where('seq', '>', view.counter)
    .limit(SIFTED_CHANGES)
    .execute();
  const { projectIds, watched, marks } = view.contents;
  const reach = { memberId, projectIds: new Set(projectIds) };
  const watching = new Set(watched);
  return (
    changed.length === SIFTED_CHANGES ||
    changed.some(
      row =>
        marks[keyOf(row)]?.[1] ||
        watching.has(keyOf(row)) ||
        concerns(row, reach),
    )
  );
}

/** Reads what the member may see, and gives a new version to each record that differs from the view. */
async function reread(tx: LedgerTransaction, memberId: string, view: View) {
  const reach = await reachOf(tx, memberId);
  const visible = await readVisible(tx, reach);
  const rows = new Map(visible.rows.map(row => [keyOf(row), row]));
  const marks = { ...view.contents.marks };
  let { version } = view;
  for (const key of new Set([...Object.keys(marks), ...rows.keys()])) {
    const row = rows.get(key);
    const digest = row ? digestOf(row) : null;
    if (marks[key]?.[1] !== digest) {
      marks[key] = [++version, digest];
    }
  }
  const contents = {
    projectIds: [...reach.projectIds],
    watched: [...reach.grounds, ...visible.linked].filter(
      key => !rows.has(key),
    ),
    marks,
  };
  return { version, contents, rows };
}

/** Brings the view up to date. It comes with its rows if its version is then above `after`. */
function refreshView(
  { ledger }: ServerContext,
  { companyId, memberId }: Actor,
  after: number,
) {
  return ledger.write(companyId, async tx => {
    const known = await loadView(tx, memberId);
    const wanted =
      known.version > after || (await isStale(tx, memberId, known));
    const view = wanted
      ? await reread(tx, memberId, known)
      : { ...known, rows: new Map<string, RecordRow>() };
    const saved = {
      counter: tx.firstSeq - 1,
      version: view.version,
      contents: JSON.stringify(view.contents),
    };
    await tx.trx
      .insertInto('subcontractorViews')
      .values({ companyId, memberId, ...saved })
      .onConflict(row =>
        row.columns(['companyId', 'memberId']).doUpdateSet(saved),
      )
      .execute();
    return view;
  });
}

/** The stored view, if the company has written nothing since it was last refreshed. */
const currentView = ({ db }: ServerContext, { companyId, memberId }: Actor) =>
  db
    .selectFrom('subcontractorViews as view')
    .innerJoin('companies', 'companies.id', 'view.companyId')
    .where('view.companyId', '=', companyId)
    .where('view.memberId', '=', memberId)
    .whereRef('view.counter', '=', 'companies.counter');

export interface ViewChange {
  version: number;
  key: string;
  /** Absent where the record was taken from the member. */
  row?: RecordRow;
}

/** What came, changed or went in a subcontractor's view after a version of it, in order. */
export async function viewChanges(
  context: ServerContext,
  actor: Actor,
  after: number,
): Promise<ViewChange[]> {
  const current = await currentView(context, actor)
    .select('version')
    .executeTakeFirst();
  if (current && current.version <= after) {
    return [];
  }
  const { contents, rows } = await refreshView(context, actor, after);
  return Object.entries(contents.marks)
    .filter(([, [version]]) => version > after)
    .map(([key, [version]]) => ({ version, key, row: rows.get(key) }))
    .sort((a, b) => a.version - b.version);
}

/** Whether a subcontractor's pull would now give them this record. */
export async function viewHolds(
  context: ServerContext,
  actor: Actor,
  key: string,
): Promise<boolean> {
  const current = await currentView(context, actor)
    .select('contents')
    .executeTakeFirst();
  const { marks }: Contents = current
    ? JSON.parse(current.contents)
    : (await refreshView(context, actor, Infinity)).contents;
  return Boolean(marks[key]?.[1]);
}
