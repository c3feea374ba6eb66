import {
  ITEM_NOTES,
  listsDeliveries,
  pointText,
  type ChecklistItem,
  type ItemTable,
  type Plan,
  type Stage,
} from '../itp';
import { sameValue } from '../records';
import { pointOfStage, type TemplateWording } from './blanks';
import { partyRole } from './points';
import { NOTE_NAMES } from './tidying';

const POINT_WORDS = {
  hold: 'is now a hold point',
  witness: 'is now a witness point',
  none: 'is no longer a hold or witness point',
};

const byId = <T extends { id: string }>(rows: readonly T[]) =>
  new Map(rows.map(row => [row.id, row]));

/** Whether the rows that both lists have are in another order. */
function reordered(before: { id: string }[], after: { id: string }[]) {
  const shared = (rows: { id: string }[], others: { id: string }[]) => {
    const known = byId(others);
    return rows.map(row => row.id).filter(id => known.has(id));
  };
  return !sameValue(shared(before, after), shared(after, before));
}

function tableChange(old: ItemTable | undefined, table: ItemTable | undefined) {
  if (!old || !table) {
    return `table (${table ? 'added' : 'removed'})`;
  }
  const [before, after] = [byId(old.columns), byId(table.columns)];
  const parts = [
    ...table.columns.map(
      column =>
        !sameValue(before.get(column.id), column) &&
        `${before.has(column.id) ? 'changed' : 'added'} “${column.label}”`,
    ),
    ...old.columns.map(
      ({ id, label }) => !after.has(id) && `removed “${label}”`,
    ),
    reordered(old.columns, table.columns) && 'columns reordered',
    old.rowName !== table.rowName && 'rows renamed',
    listsDeliveries(old) !== listsDeliveries(table) &&
      `rows are ${listsDeliveries(table) ? 'now' : 'no longer'} deliveries`,
  ];
  return `table (${parts.filter(Boolean).join(', ')})`;
}

const pointsText = ({ points = [] }: ChecklistItem) =>
  points.map(pointText).join('; ') || 'none';

function itemChange(old: ChecklistItem | undefined, item: ChecklistItem) {
  if (!old) {
    return `added “${item.text}”`;
  }
  const parts = [
    old.text !== item.text && `wording (was “${old.text}”)`,
    old.criteria !== item.criteria && 'criteria',
    old.reference !== item.reference && 'reference',
    old.photoRequired !== item.photoRequired && 'photo requirement',
    !sameValue(old.measurement, item.measurement) && 'measurement',
    !sameValue(old.points, item.points) &&
      `points (now ${pointsText(item)}; was ${pointsText(old)})`,
    ...NOTE_NAMES.map(
      name => old[name] !== item[name] && ITEM_NOTES[name].toLowerCase(),
    ),
    !sameValue(old.table, item.table) && tableChange(old.table, item.table),
    old.laterDays !== item.laterDays && 'days until the result',
  ].filter(Boolean);
  return (
    parts.length > 0 && `changed the ${parts.join(', ')} of “${item.text}”`
  );
}

function stageChanges(old: Stage, stage: Stage) {
  const [before, after] = [byId(old.items), byId(stage.items)];
  const point = pointOfStage(stage);
  return [
    old.title !== stage.title && `renamed from “${old.title}”`,
    pointOfStage(old) !== point && POINT_WORDS[point],
    !sameValue(old.countersigners, stage.countersigners) &&
      `countersigned by ${stage.countersigners.join(', ') || 'nobody'}`,
    ...stage.items.map(item => itemChange(before.get(item.id), item)),
    ...old.items.map(item => !after.has(item.id) && `removed “${item.text}”`),
    reordered(old.items, stage.items) && 'items reordered',
  ].map(change => change && `${stage.title}: ${change}`);
}

const wordChange = (what: string, was: string, now: string) =>
  was !== now &&
  `${what} is now ${now ? `“${now}”` : 'blank'}${was && ` (was “${was}”)`}`;

function planChanges(old: Plan, next: Plan) {
  const partyOf = (plan: Plan, name: string) =>
    plan.parties.find(party => party.name === name);
  const [before, after] = [byId(old.details), byId(next.details)];
  return [
    wordChange('The document number', old.documentNumber, next.documentNumber),
    wordChange('The revision', old.revision, next.revision),
    ...next.parties.map(party => {
      const was = partyOf(old, party.name);
      return (
        !sameValue(was, party) &&
        `${was ? 'Changed' : 'Added'} the party “${party.name}”: ${partyRole(party).toLowerCase()}`
      );
    }),
    ...old.parties.map(
      ({ name }) => !partyOf(next, name) && `Removed the party “${name}”`,
    ),
    ...next.details.map(
      detail =>
        !sameValue(before.get(detail.id), detail) &&
        `${before.has(detail.id) ? 'Changed' : 'Added'} the lot detail “${detail.label}”`,
    ),
    ...old.details.map(
      ({ id, label }) => !after.has(id) && `Removed the lot detail “${label}”`,
    ),
    reordered(old.details, next.details) && 'Lot details reordered',
  ];
}

/** What one version changed from another, a sentence each. */
export function templateChanges(
  old: TemplateWording,
  next: TemplateWording,
): string[] {
  const [before, after] = [byId(old.stages), byId(next.stages)];
  return [
    old.name !== next.name && `Renamed from “${old.name}”`,
    ...planChanges(old, next),
    ...next.stages.flatMap(stage => {
      const was = before.get(stage.id);
      return was
        ? stageChanges(was, stage)
        : `Added the stage “${stage.title}”`;
    }),
    ...old.stages.map(
      stage => !after.has(stage.id) && `Removed the stage “${stage.title}”`,
    ),
    reordered(old.stages, next.stages) && 'Stages reordered',
  ].filter(change => change !== false);
}
