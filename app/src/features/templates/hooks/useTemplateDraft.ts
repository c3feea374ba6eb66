import { sameValue } from '@site-records/domain';
import { useEffect, useRef, useState } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { DraftStore, type TemplateDraft } from '../application/templateDraft';

/** A template being edited, kept on the device at every change. `fresh` gives it as it is before any edit. */
export function useTemplateDraft(key: string, fresh: () => TemplateDraft) {
  const { db } = useDevice();
  const [store] = useState(() => new DraftStore(db, key));
  const [start, setStart] = useState(fresh);
  const [draft, setDraft] = useState(start);
  const [restored, setRestored] = useState(false);
  const latest = useRef({ draft, edited: false });

  useEffect(() => {
    store.read().then(kept => {
      if (kept && !latest.current.edited) {
        latest.current.draft = kept;
        setDraft(kept);
        setRestored(true);
      }
    }, tellError);
  }, [store]);

  function change(edit: (now: TemplateDraft) => Partial<TemplateDraft>) {
    const next = { ...latest.current.draft, ...edit(latest.current.draft) };
    latest.current = { draft: next, edited: true };
    setDraft(next);
    store.keep(sameValue(next, start) ? null : next).catch(tellError);
  }

  function reset() {
    const next = fresh();
    latest.current = { draft: next, edited: true };
    setStart(next);
    setDraft(next);
    setRestored(false);
    return store.keep(null);
  }

  return {
    start,
    draft,
    restored,
    change,
    reset,
    erase: () => store.keep(null),
  };
}
