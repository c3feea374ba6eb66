import {
  dotted,
  itpAttachmentType,
  siteDateTime,
  type SiteRecord,
} from '@site-records/domain';
import { useMemberNames, useRecordList } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import type { ItpInHand } from './useItp';

export function useItpDetails({ itp, timeZone }: ItpInHand) {
  const go = useGo();
  const nameOf = useMemberNames();
  const { id: itpId, projectId, templateId } = itp;
  return {
    attachments:
      useRecordList(itpAttachmentType, { parentKey: itpId }).data ?? [],
    whoAndWhen: ({ createdBy, createdAt }: SiteRecord) =>
      dotted(nameOf(createdBy), siteDateTime(createdAt, timeZone)),
    attach: () => go.to('AttachToItp', { itpId }),
    reinspect: () => go.to('Reinspect', { itpId }),
    openItp: (id: string) => go.to('ItpRun', { itpId: id }),
    openRegister: () => go.to('ItpRegister', { projectId, templateId }),
    back: go.back,
  };
}
