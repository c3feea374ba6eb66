import type Joi from 'joi';
import {
  itemsField,
  itpTemplateType,
  stagesField,
  type ChecklistItem,
  type Stage,
} from '../itp';
import { objectSchema, PLAIN_WORDS } from '../records';
import { blankItem } from './blanks';
import { isUnwrittenItem } from './editing';

/** What stops a save, by the name of the field: `text`, `min`, `title`. */
export type FieldProblems = Partial<Record<string, string>>;

function problemsOf(schema: Joi.Schema, value: unknown): FieldProblems {
  const { error } = schema.validate(value, {
    ...PLAIN_WORDS,
    abortEarly: false,
  });
  return Object.fromEntries(
    (error?.details ?? []).map(({ path, message }) => [
      path.at(-1) ?? 'value',
      message,
    ]),
  );
}

export const templateNameProblem = (name: string) =>
  problemsOf(objectSchema(itpTemplateType.fields), { name }).name;

export const itemProblems = (item: ChecklistItem) =>
  problemsOf(itemsField.is.schema, [item]);

/** A stage's own problems, and not its items'. */
export const stageProblems = (stage: Stage) =>
  problemsOf(stagesField.is.schema, [
    { ...stage, items: [{ ...blankItem(), text: '-' }] },
  ]);

const any = (problems: FieldProblems) => Object.keys(problems).length > 0;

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
