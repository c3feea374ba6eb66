import { opensSite, type Project } from '@site-records/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { tell, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { messageOf } from '../../../infrastructure/api/serverApi';
import { readStanding } from '../application/readInductions';
import { moveWorker, recognisePass } from '../application/workGate';

/** Finds the pass for a scanned or typed code. The site's own code goes to `onSiteCode`. */
export function usePassReader(project: Project, onSiteCode?: () => void) {
  const device = useDevice();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [passId, setPassId] = useState<string | null>(null);

  async function read(text: string) {
    try {
      if (onSiteCode && opensSite(project, text)) {
        onSiteCode();
      } else {
        setPassId(await recognisePass(device, project, text));
      }
      Keyboard.dismiss();
      setTyped('');
      setError(undefined);
    } catch (problem) {
      setError(messageOf(problem));
    }
  }

  return {
    entry: { value: typed, onChange: setTyped, error },
    read,
    shown: passId !== null && {
      project,
      passId,
      onClose: () => setPassId(null),
      onMoved(text: string) {
        setPassId(null);
        tell(text);
      },
    },
  };
}

export type PassReader = ReturnType<typeof usePassReader>;

/** How a pass stands as it is presented. */
export function useStanding(passId: string) {
  const { platform } = useDevice();
  const [now] = useState(() => platform.now().toISOString());
  return useRead(readStanding, passId, now).data;
}

export function useMoveWorker(
  project: Project,
  passId: string,
  onMoved: (news: string) => void,
) {
  const device = useDevice();
  return useAction(async (way: 'in' | 'out') => {
    await moveWorker(device, project, passId, way);
    onMoved(`Signed ${way}`);
  });
}
