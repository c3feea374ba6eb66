import { projectType } from '@site-records/domain';
import { useRead } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { readItps } from '../application/readItps';

export function useItpList() {
  const { projectId } = useParams<'ItpList'>();
  const go = useGo();
  return {
    itps: useRead(readItps, projectId),
    projectName: useRecord(projectType, projectId).data?.name,
    start: () => go.to('StartItp', { projectId }),
    open: (itpId: string) => go.to('ItpRun', { itpId }),
    back: go.back,
  };
}
