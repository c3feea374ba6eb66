import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { countDrafts } from '../../../infrastructure/database/settings';
import { useLeave } from './useLeave';

/** Signs out at once, unless that would strand the user or lose what they typed. */
export function useSignOut() {
  const { platform, db } = useDevice();
  const leave = useLeave();
  const { contact, pending, failed } = useSyncStatus();
  const [warning, setWarning] = useState('');
  const erases = !!platform.eraseStorage && pending + failed === 0;
  const start = useAction(async () => {
    const drafts = erases ? await countDrafts(db.sql) : 0;
    const offline = contact === 'offline';
    if (!offline && drafts === 0) {
      return leave();
    }
    const sentences = [
      offline &&
        'The server is out of reach, and you cannot sign in again until it is back.',
      erases &&
        'Your records will leave this browser. The server has them all.',
      drafts > 0 && 'What you typed in forms and did not save will be lost.',
    ];
    setWarning(sentences.filter(Boolean).join(' '));
  });
  return {
    ...start,
    warning,
    confirm: () => leave(),
    cancel: () => setWarning(''),
  };
}
