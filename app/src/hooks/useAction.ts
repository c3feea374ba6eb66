import { useCallback, useRef, useState } from 'react';
import { messageOf } from '../infrastructure/api/serverApi';
import { showMessage } from './messageHosts';

export const tell = (message: string) => showMessage(message, 'done');

/** For what the user did not bring about, and so needs longer to notice. */
export const tellNews = (message: string) => showMessage(message, 'news');

export const tellError = (error: unknown) =>
  showMessage(messageOf(error), 'error');

/** Runs what a tap starts. It ignores a second tap while busy, and shows any error. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [busy, setBusy] = useState(false);
  const latest = useRef({ action, running: false });
  latest.current.action = action;
  const run = useCallback(async (...args: Args) => {
    const state = latest.current;
    if (!state.running) {
      state.running = true;
      setBusy(true);
      await state.action(...args).catch(tellError);
      state.running = false;
      setBusy(false);
    }
  }, []);
  return { run, busy };
}
