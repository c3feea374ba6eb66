import { sameValue, type Bag } from '@site-records/domain';
import { useEffect, useRef, useState } from 'react';
import { readFact, writeFact } from '../infrastructure/database/facts';
import { tellError } from './useAction';
import { useDevice } from './useDevice';
import { useFieldsForm, type FormOptions } from './useFieldsForm';

/**
 * A form that keeps a draft on every change, so that neither leaving it nor
 * the system ending the app loses what was typed. `draftKey` names what is being edited.
 */
export function useDraftForm<Values extends Bag>(
  draftKey: string,
  options: FormOptions<Values>,
) {
  const { db } = useDevice();
  const fact = `draft ${draftKey}`;
  const [initial] = useState(options.initial);
  const [restored, setRestored] = useState(false);
  const kept = useRef(initial);

  const form = useFieldsForm<Values>({
    ...options,
    initial,
    async onSubmit(values) {
      await options.onSubmit(values);
      await db.write(tx => writeFact(tx, fact, null));
    },
  });
  const latest = useRef(form);
  latest.current = form;

  useEffect(() => {
    readFact<Values>(db.sql, fact).then(draft => {
      if (draft && sameValue(latest.current.values, initial)) {
        latest.current.setAll({ ...initial, ...draft });
        setRestored(true);
      }
    }, tellError);
  }, [db, fact, initial]);

  useEffect(() => {
    if (!sameValue(form.values, kept.current)) {
      kept.current = form.values;
      const draft = sameValue(form.values, initial) ? null : form.values;
      db.write(tx => writeFact(tx, fact, draft)).catch(tellError);
    }
  }, [db, fact, form.values, initial]);

  return {
    ...form,
    /** Set while the form shows a draft from an earlier visit. */
    discardDraft: restored
      ? () => {
          form.setAll(initial);
          setRestored(false);
        }
      : undefined,
  };
}
