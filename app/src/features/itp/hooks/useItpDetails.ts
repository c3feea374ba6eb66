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
  const attachments =
    useRecordList(itpAttachmentType, { by: { itpId } }).data ?? [];
  // A register line that 0.1.0 stored does not know of its attachments.
  const untouched = useRead(mayWithdraw, itpId).data && !attachments[0];
  return {
    attachments,
    whoAndWhen: (made: SiteRecord) => byline(made.createdBy, made.createdAt),
    withdrawnAttachments:
      useRecordList(itpAttachmentType, { by: { itpId }, withdrawn: 'only' })
        .data ?? [],
    mayWithdraw: untouched,
    attach: () => go.to('AttachToItp', { itpId }),
    reinspect: () => go.to('Reinspect', { itpId }),
    openItp: (id: string) => go.to('ItpRun', { itpId: id }),
    openRegister: () => go.to('ItpRegister', { projectId, templateId }),
    back: go.back,
  };
}
