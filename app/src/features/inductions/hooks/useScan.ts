import { useIsFocused } from '@react-navigation/native';
import type { Project } from '@site-records/domain';
import { useState } from 'react';
import { useGo } from '../../../navigation/useGo';
import { usePassReader } from './usePass';

export function useScan(project: Project) {
  const [guest, setGuest] = useState<{ passId: string | null } | null>(null);
  const induct = (passId: string | null = null) => setGuest({ passId });
  const go = useGo();
  const reader = usePassReader(project, induct);
  return {
    reader,
    cameraOn: useIsFocused(),
    scanned(text: string) {
      // The next worker's pass must not take the place of the one on screen.
      if (!reader.shown && !guest) {
        void reader.read(text);
      }
    },
    guest,
    induct,
    cancelGuest: () => setGuest(null),
    findPass: () => go.to('Passes', { projectId: project.id }),
    back: go.back,
  };
}
