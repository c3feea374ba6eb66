import {
  holdsNumbers,
  ITEM_NOTES,
  withPoints,
  type ChecklistItem,
  type ItemTable,
  type Stage,
  type TableColumn,
} from '../itp';
import { isBlank } from '../records';
import type { TemplateWording } from './blanks';

export const NOTE_NAMES = Object.keys(
  ITEM_NOTES,
) as (keyof typeof ITEM_NOTES)[];

/** Added, and never filled in. */
export const isUnwrittenItem = (item: ChecklistItem) =>
  !(item.measurement ?? item.table ?? item.laterDays ?? item.points?.[0]) &&
  !/\S/.test(
    [
      item.text,
      item.criteria,
      item.reference,
      ...NOTE_NAMES.map(name => item[name]),
    ].join(''),
  );

/** Without what its kind has no use for. */
export function tidyColumn(column: TableColumn): TableColumn {
  const counted = column.kind === 'minutes';
  return {
    ...column,
    label: column.label.trim(),
    unit: counted ? 'min' : column.unit.trim(),
    ...(!holdsNumbers(column) && {
      unit: '',
      min: null,
      max: null,
      total: false,
    }),
    ...(counted ? { laterDays: null } : { from: null, to: null }),
  };
}

const tidyTable = ({ rowName, columns, ...rest }: ItemTable): ItemTable => ({
  ...rest,
  rowName: rowName.trim(),
  columns: columns.map(tidyColumn),
});

/** Trimmed, and without the optional keys that are blank. */
export function tidyItem(item: ChecklistItem): ChecklistItem {
  const tidy: ChecklistItem = {
    ...item,
    text: item.text.trim(),
    criteria: item.criteria.trim(),
    reference: item.reference.trim(),
    measurement: item.measurement && {
      ...item.measurement,
      unit: item.measurement.unit.trim(),
    },
    table: item.table && tidyTable(item.table),
  };
  NOTE_NAMES.forEach(name => (tidy[name] = item[name]?.trim()));
  for (const name of [...NOTE_NAMES, 'table', 'points', 'laterDays'] as const) {
    if (isBlank(tidy[name])) {
      delete tidy[name];
    }
  }
  return tidy;
}

/** The items to save: without those never filled in, unless that leaves none. */
export function tidyItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  const written = items.filter(item => !isUnwrittenItem(item));
  return (written.length > 0 ? written : items.slice(0, 1)).map(tidyItem);
}

export function tidyStages(stages: readonly Stage[]): Stage[] {
  const written = stages.filter(
    stage => /\S/.test(stage.title) || !stage.items.every(isUnwrittenItem),
  );
  return (written.length > 0 ? written : stages.slice(0, 1)).map(stage => ({
    ...stage,
    title: stage.title.trim(),
    items: tidyItems(stage.items),
  }));
}

/** A template as it is saved. */
export const tidyWording = (wording: TemplateWording): TemplateWording => ({
  name: wording.name.trim(),
  documentNumber: wording.documentNumber.trim(),
  revision: wording.revision.trim(),
  parties: wording.parties,
  details: wording.details
    .map(({ id, label, unit }) => ({
      id,
      label: label.trim(),
      unit: unit.trim(),
    }))
    .filter(({ label, unit }) => label || unit),
  stages: tidyStages(wording.stages).map(stage =>
    withPoints(stage, wording.parties),
  ),
});
