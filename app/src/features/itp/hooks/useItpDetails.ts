import {
  itpAttachmentType,
  mayWithdraw,
  type SiteRecord,
} from '@site-records/domain';
import { useByline } from '../../../hooks/useByline';
import { useRead } from '../../../hooks/useRead';
import { useRecordList } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import type { ItpInHand } from './useItp';

export function useItpDetails({ itp }: ItpInHand) {
  const go = useGo();
  const { id: itpId, projectId, templateId } = itp;
  const byline = useByline(projectId);
  return {
    attachments: useRecordList(itpAttachmentType, { by: { itpId } }).data ?? [],
    whoAndWhen: (made: SiteRecord) => byline(made.createdBy, made.createdAt),
    withdrawnAttachments:
      useRecordList(itpAttachmentType, { by: { itpId }, withdrawn: 'only' })
        .data ?? [],
    mayWithdraw: useRead(mayWithdraw, itpId).data,
    attach: () => go.to('AttachToItp', { itpId }),
    reinspect: () => go.to('Reinspect', { itpId }),
    openItp: (id: string) => go.to('ItpRun', { itpId: id }),
    openRegister: () => go.to('ItpRegister', { projectId, templateId }),
    back: go.back,
  };
}
