import { sameValue } from '@site-records/domain';
import { useEffect, useRef, useState } from 'react';
import { readSetting, writeSetting } from '../infrastructure/database/settings';
import { tellError } from './useAction';
import { useDevice } from './useDevice';

/**
 * Keeps `draft` on the device as it changes, so that neither leaving a form nor the system ending the app loses what was typed.
 * It is null while nothing is. `key` names what is being edited, and `restore` is given what an earlier visit left.
 */
export function useDraft<Draft>(
  key: string,
  draft: Draft | null,
  restore: (draft: Draft) => void,
) {
  const { db } = useDevice();
  const setting = `draft ${key}`;
  const [restored, setRestored] = useState(false);
  const state = useRef({ kept: null as Draft | null, restore });
  state.current.restore = restore;

  useEffect(() => {
    readSetting<Draft>(db.sql, setting).then(left => {
      if (left && state.current.kept === null) {
        state.current.kept = left;
        state.current.restore(left);
        setRestored(true);
      }
    }, tellError);
  }, [db, setting]);

  useEffect(() => {
    if (!sameValue(draft, state.current.kept)) {
      state.current.kept = draft;
      db.write(tx => writeSetting(tx, setting, draft)).catch(tellError);
    }
  }, [db, setting, draft]);

  return {
    /** Whether the form shows what an earlier visit left. */
    restored: restored && draft !== null,
    discarded: () => setRestored(false),
    erase: () => db.write(tx => writeSetting(tx, setting, null)),
  };
}
