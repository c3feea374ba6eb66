import { sameValue, type Bag, type Fields } from '@site-records/domain';
import { useLayoutEffect } from 'react';
import { mergeEdits } from './mergeEdits';
import { useDraft } from './useDraft';
import { useFieldsForm } from './useFieldsForm';

interface Options<Values> {
  fields: Fields;
  /** Every value that the form edits, as it stands now, and the `seq` at which it was read. */
  seen: Values;
  seq: number;
  onSave(saved: {
    values: Values;
    changed: Partial<Values>;
    seq: number;
  }): Promise<unknown>;
}

/** What the form shows, with the saved values that the user's edits were made to. */
type Editing<Values> = Values & { start: { values: Values; seq: number } };

const unedited = <Values>(values: Values, seq: number): Editing<Values> => ({
  ...values,
  start: { values, seq },
});

const changesIn = <Values extends Bag>({ start, ...values }: Editing<Values>) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => !sameValue(value, start.values[name]),
    ),
  ) as Partial<Values>;

/** Moves the user's edits onto the values as they now stand. While one clashes, the old `seq` stays, so that the server keeps both. */
function movedOnto<Values extends Bag>(
  editing: Editing<Values>,
  seen: Values,
  seq: number,
) {
  const [values, from]: [Bag, Bag] = [{ ...seen }, { ...seen }];
  const clashing: string[] = [];
  for (const name of Object.keys(seen)) {
    const base: unknown = editing.start.values[name];
    const { merged, clashed } = mergeEdits(base, editing[name], seen[name]);
    values[name] = merged;
    if (clashed) {
      from[name] = base;
      clashing.push(name);
    }
  }
  const start = {
    values: from,
    seq: clashing.length > 0 ? editing.start.seq : seq,
  };
  return { current: { ...values, start } as Editing<Values>, clashing };
}

const MOST_QUOTED = 80;

/** Such as: Title (now “Cracked tile”). A value that is not a few words is only named. */
function changeInWords(fields: Fields, name: string, value: unknown): string {
  const { label = name, shape } = fields[name]?.is ?? {};
  const text = shape?.kind === 'text' ? String(value ?? '') : '';
  const words = shape?.kind === 'choice' ? shape.choices[String(value)] : text;
  return words && words.length <= MOST_QUOTED
    ? `${label} (now “${words}”)`
    : label;
}

/** A form over saved values, which keeps a draft. Whatever the user has not edited follows the record, in a restored draft too. */
export function useChangesForm<Values extends Bag>(
  draftKey: string,
  { fields, seen, seq, onSave }: Options<Values>,
) {
  const form = useFieldsForm<Editing<Values>>({
    fields,
    initial: unedited(seen, seq),
    async onSubmit(editing) {
      const { start, ...typed } = editing;
      const values = typed as unknown as Values;
      await onSave({ values, changed: changesIn(editing), seq: start.seq });
      form.setAll(unedited(values, start.seq));
      await draft.erase();
    },
  });
  const edited = Object.keys(changesIn(form.values)).length > 0;
  const draft = useDraft(draftKey, edited ? form.values : null, left =>
    // Some drafts of release 0.1.0 do not say what they started from.
    form.setAll({
      ...seen,
      ...left,
      start: left.start ?? { values: {}, seq: 0 },
    }),
  );

  const { current, clashing } = movedOnto(form.values, seen, seq);
  useLayoutEffect(() => {
    if (!form.busy && !sameValue(current, form.values)) {
      form.setAll(current);
    }
  });

  return {
    ...form,
    /** Set while the form shows a draft from an earlier visit. */
    discardDraft: draft.restored
      ? () => {
          form.setAll(unedited(seen, seq));
          draft.discarded();
        }
      : undefined,
    /** Set while a value that the user has edited has been changed by another save too. */
    overtaken:
      clashing.length > 0 && !form.busy
        ? {
            changes: clashing.map(name =>
              changeInWords(fields, name, seen[name]),
            ),
            takeSaved: () =>
              form.setAll({
                ...current,
                ...Object.fromEntries(clashing.map(name => [name, seen[name]])),
              }),
          }
        : undefined,
  };
}
