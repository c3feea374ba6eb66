import { inductionPath, inductionType } from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useMay } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import type { Site } from '../application/readInductions';
import { replaceSiteCode, sharePoster } from '../application/writeInduction';

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|\/|$)/;

export function useInduction({ project }: Site) {
  const device = useDevice();
  const go = useGo();
  const [sheet, setSheet] = useState<'guest' | 'replace' | null>(null);
  const { serverUrl } = device.account;
  return {
    link: serverUrl + inductionPath(project),
    onlyOnThisComputer: LOOPBACK.test(serverUrl),
    isAdmin: useMay('create', inductionType),
    sheet,
    setSheet,
    edit: () => go.to('EditInduction', { projectId: project.id }),
    listPasses: () => go.to('Passes', { projectId: project.id }),
    poster: useAction(() => sharePoster(device, project)),
    replaceCode: () => replaceSiteCode(device, project),
    back: go.back,
  };
}
