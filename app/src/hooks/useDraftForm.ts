import { sameValue, type Bag } from '@site-records/domain';
import { useEffect, useRef, useState } from 'react';
import { readSetting, writeSetting } from '../infrastructure/database/settings';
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
  const setting = `draft ${draftKey}`;
  const [initial] = useState(options.initial);
  const [restored, setRestored] = useState(false);
  const kept = useRef(initial);

  const form = useFieldsForm<Values>({
    ...options,
    initial,
    async onSubmit(values) {
      await options.onSubmit(values);
      await db.write(tx => writeSetting(tx, setting, null));
    },
  });
  const latest = useRef(form);
  latest.current = form;

  useEffect(() => {
    readSetting<Values>(db.sql, setting).then(draft => {
      if (draft && sameValue(latest.current.values, initial)) {
        latest.current.setAll({ ...initial, ...draft });
        setRestored(true);
      }
    }, tellError);
  }, [db, setting, initial]);

  useEffect(() => {
    if (!sameValue(form.values, kept.current)) {
      kept.current = form.values;
      const draft = sameValue(form.values, initial) ? null : form.values;
      db.write(tx => writeSetting(tx, setting, draft)).catch(tellError);
    }
  }, [db, setting, form.values, initial]);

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
