import { sameValue, templateWording } from '@site-records/domain';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { mergeEdits } from '../../../hooks/mergeEdits';
import { DraftStore, type TemplateDraft } from '../application/templateDraft';

/** A template being edited, kept on the device at every change. `fresh` gives it as it is before any edit.
 * Where it is `saved` already, the edits move onto each newer save. */
export function useTemplateDraft(
  key: string,
  fresh: () => TemplateDraft,
  saved?: TemplateDraft,
) {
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

  useLayoutEffect(() => {
    const mine = latest.current.draft;
    const { from } = mine;
    if (
      !saved ||
      !from ||
      sameValue([from, mine.base], [saved.from, saved.base])
    ) {
      return;
    }
    const { merged, clashed } = mergeEdits(
      from,
      templateWording(mine),
      templateWording(saved),
    );
    // While an edit clashes the old base stays, so that the server keeps both.
    const next = { ...(clashed ? mine : saved), ...merged };
    if (!sameValue(next, mine)) {
      latest.current.draft = next;
      setStart(saved);
      setDraft(next);
    }
  }, [saved, draft]);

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
    /** Resolves once the draft as it stands is on the device. */
    written: () => store.keep(sameValue(draft, start) ? null : draft),
    erase: () => store.keep(null),
  };
}

/** The unsaved edits of a template: null if it has none, and undefined until that is known. */
export function useUnsavedEdits(templateId: string) {
  const { db } = useDevice();
  const [edits, setEdits] = useState<TemplateDraft | null>();
  useEffect(() => {
    new DraftStore(db, templateId).read().then(setEdits, tellError);
  }, [db, templateId]);
  return edits;
}
