import type Joi from 'joi';
import {
  itpTemplateType,
  lacksTimes,
  stageItemsField,
  stagesField,
  tableField,
  type LotDetail,
  type TableColumn,
  type ChecklistItem,
  type Stage,
} from '../itp';
import { objectSchema, PLAIN_WORDS } from '../records';
import { blankItem, type TemplateWording } from './blanks';
import { isUnwrittenItem, tidyColumn, tidyItem } from './tidying';

/** What stops a save, by the name of the field: `text`, `min`, `title`. */
export type FieldProblems = Partial<Record<string, string>>;

function problemsOf(schema: Joi.Schema, value: unknown): FieldProblems {
  const { error } = schema.validate(value, {
    ...PLAIN_WORDS,
    abortEarly: false,
  });
  return Object.fromEntries(
    (error?.details ?? []).map(({ path, message }) => [
      path.includes('table') ? 'table' : (path.at(-1) ?? 'value'),
      message,
    ]),
  );
}

const any = (problems: FieldProblems) => Object.keys(problems).length > 0;

const templateSchema = objectSchema(itpTemplateType.fields);

/** Of the name, the document number and the revision. */
export function headingProblems({
  name,
  documentNumber,
  revision,
}: Partial<TemplateWording>) {
  const { stages: _, ...problems } = problemsOf(templateSchema, {
    name,
    documentNumber,
    revision,
  });
  return problems;
}

export const templateNameProblem = (name: string) =>
  headingProblems({ name }).name;

/** One that is wholly blank is dropped on saving. */
export function detailProblems(detail: LotDetail): FieldProblems {
  const { label, unit } = problemsOf(templateSchema, { details: [detail] });
  return /\S/.test(detail.label + detail.unit)
    ? { ...(label && { label }), ...(unit && { unit }) }
    : {};
}

export const itemProblems = (item: ChecklistItem) =>
  problemsOf(stageItemsField.is.schema, [tidyItem(item)]);

export const columnProblems = (
  column: TableColumn,
  columns: readonly TableColumn[],
): FieldProblems => ({
  ...problemsOf(tableField.is.schema, {
    columns: [{ ...tidyColumn(column), kind: 'text' }],
  }),
  ...(lacksTimes(column, columns) && {
    to: 'Choose two different time columns',
  }),
});

/** Whether anything besides the name and the stages needs mending. */
export function planHasProblem(wording: TemplateWording): boolean {
  const { documentNumber, revision } = headingProblems(wording);
  return (
    !!(documentNumber ?? revision) ||
    wording.details.some(detail => any(detailProblems(detail)))
  );
}

/** A stage's own problems, and not its items'. */
export const stageProblems = (stage: Stage) =>
  problemsOf(stagesField.is.schema, [
    { ...stage, items: [{ ...blankItem(), text: '-' }] },
  ]);

/** An item that was never filled in is dropped on saving, unless it is the only one. */
export const stopsSave = (
  item: ChecklistItem,
  items: readonly ChecklistItem[],
) =>
  isUnwrittenItem(item)
    ? item === items[0] && items.every(isUnwrittenItem)
    : any(itemProblems(item));

/** The first row that needs mending, among stages as they would be saved. */
export function firstProblem(stages: readonly Stage[]) {
  for (const stage of stages) {
    if (any(stageProblems(stage))) {
      return { stageId: stage.id };
    }
    const item = stage.items.find(one => stopsSave(one, stage.items));
    if (item) {
      return { stageId: stage.id, itemId: item.id };
    }
  }
  return undefined;
}
