import { refuse } from '../../errors';
import { withPoints, type Measurement } from '../../itp';
import { mapInSteps, type Steps } from '../../records';
import type { TemplateWording } from '../blanks';
import { Gatherer } from './gatherer';
import { limitsInText } from './limitsInText';
import { isOutsideRole } from './partyNames';
import { quoted, type ImportRemark } from './remarks';
import { Layout, POINT_ROLES } from './roleRow';
import { couldBeTitle } from './rowKinds';
import {
  isReadable,
  type ImportColumn,
  type ImportPlan,
  type ImportTable,
} from './tables';
import { readTitleBlock } from './titleBlock';
import { templateName } from './templateName';
import { isDocumentTitle } from './titles';

export interface ImportedTemplate extends TemplateWording {
  /** Limits that an item's criteria state, by its id. They apply only if they are accepted. */
  suggestions: ReadonlyMap<string, Measurement>;
  /** Every row with text that became no stage, item, heading or lot detail. */
  leftOut: ImportRemark[];
  /** Every column of a checklist that is not imported. */
  columnsLeftOut: ImportRemark[];
  /** Rows that were read, but with a guess. */
  doubts: ImportRemark[];
}

/** A column that is given to a party by hand is named after its heading. */
const withParty = (column: ImportColumn): ImportColumn =>
  column.role === 'party' && !column.party
    ? { ...column, party: column.heading.slice(0, 80) }
    : column;

/** The first party column does the work, unless it is plainly that of the engineer or the client. */
function workerAmong(parties: readonly string[]): string | null {
  const [first = ''] = parties;
  const inside = parties.filter(name => !isOutsideRole(name));
  const sub = isOutsideRole(first) && inside.find(name => /^sub/i.test(name));
  return sub || (inside[0] ?? null);
}

/** The headings above tables, and the names of sheets, where they name stages. */
function stageCaptions(used: readonly ImportTable[]) {
  const captioned = used.filter(
    ({ caption }) =>
      caption && couldBeTitle(caption, true) && !isDocumentTitle(caption),
  );
  // The first table's alone is the plan's own title.
  return new Set(captioned.some(one => one !== used[0]) ? captioned : []);
}

const columnsLeftOutOf = (
  columns: readonly ImportColumn[],
  where: string,
): ImportRemark[] =>
  columns
    .filter(
      ({ role, heading, example }) =>
        role === 'ignore' && (example || !/^Column [A-Z]+$/.test(heading)),
    )
    .map(({ heading, example }) => ({
      where: where ? `${where}, a column` : 'A column',
      text: heading,
      reason: example
        ? `Not imported. It has cells such as ${quoted(example)}`
        : 'Not imported. It is empty',
    }));

/** Reads a plan's rows as a template, or refuses with what to change. */
export function* buildTemplate(plan: ImportPlan): Steps<ImportedTemplate> {
  const { tables } = plan;
  const columns = plan.layouts.map(own => own.map(withParty));
  const hasItems = (layout = -1) =>
    !!columns[layout]?.some(one => one.role === 'item');
  const used = tables.filter(
    table => !table.skipped && (table.register ?? hasItems(table.layout)),
  );
  const firstUsers = new Map(
    [...used].reverse().map(table => [table.layout ?? -1, table.place]),
  );
  const parties = columns
    .flatMap((own, layout) => (firstUsers.has(layout) ? own : []))
    .filter(one => one.role !== 'point' && POINT_ROLES.includes(one.role))
    .flatMap(one => one.party || []);
  const worker = plan.worker === undefined ? workerAmong(parties) : plan.worker;

  const above = tables.slice(0, used[0] ? tables.indexOf(used[0]) : 0);
  const block = readTitleBlock(
    above.filter(one => !one.hidden && !one.skipped),
  );
  const name = templateName(plan, above, block);
  const captioned = stageCaptions(used);
  const captions = new Set([...captioned].map(table => table.caption));
  const gatherer = new Gatherer(parties, worker, plan.key);
  const reading = new Set(used);

  for (const [nth, table] of tables.entries()) {
    yield;
    const own = columns[table.layout ?? -1];
    if (table.prose && captions.has(table.rows[0]?.cells[0] ?? '')) {
      continue;
    }
    // Further headings are a guess, and a wrong one would otherwise hide a row.
    if (table.headings && table.layout !== used[0]?.layout) {
      gatherer.leave(
        table,
        'Read as the headings of another table',
        table.headings,
      );
    }
    if (!reading.has(table)) {
      const unchosen = table.skipped || !isReadable(table);
      gatherer.leave(
        table,
        unchosen
          ? (table.reason ?? 'Not chosen under Columns')
          : 'No column holds the items',
        [
          ...(table.register ? [{ number: 1, cells: table.register }] : []),
          ...table.rows.filter(row => !block.used.has(row)),
        ],
      );
    } else if (table.register) {
      gatherer.readRegister(table, `${nth}`, name);
    } else if (own) {
      const caption = captioned.has(table) ? table.caption : '';
      yield* gatherer.read(table, `${nth}`, new Layout(own), caption);
    }
  }

  yield;
  const gathered = gatherer.stages.finish();
  if (gathered.stages.length === 0) {
    throw refuse.badFile(
      columns.some((_, layout) => hasItems(layout))
        ? 'The checklist’s headings were found, but no items under them.'
        : 'No checklist was found. The import looks for a row of headings with an Item column (or Check, Inspection, Question, Description or Activity), and reads Stage, Acceptance criteria, Reference, Hold point and Photo required columns beside it.',
    );
  }
  const suggestions = yield* mapInSteps(
    gathered.stages.flatMap(stage => stage.items),
    ({ id, criteria, measurement }) => {
      const limits = !measurement && limitsInText(criteria);
      return limits ? [[id, limits] as const] : [];
    },
  );
  return {
    name,
    documentNumber: block.documentNumber,
    revision: block.revision,
    parties: gathered.parties,
    details: block.details,
    stages: gathered.stages.map(stage => withPoints(stage, gathered.parties)),
    suggestions: new Map(suggestions.flat()),
    leftOut: gatherer.leftOut,
    columnsLeftOut: [
      ...columns.flatMap((own, layout) => {
        const place = firstUsers.get(layout);
        return place === undefined ? [] : columnsLeftOutOf(own, place);
      }),
      ...gatherer.columnsLeftOut,
    ],
    doubts: gatherer.doubts,
  };
}
