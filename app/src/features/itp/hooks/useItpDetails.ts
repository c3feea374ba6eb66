import {
  itpAttachmentType,
  itpType,
  mayWithdraw,
  type SiteRecord,
} from '@site-records/domain';
import { useAction } from '../../../hooks/useAction';
import { useByline } from '../../../hooks/useByline';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useRecordList } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import type { ItpInHand } from './useItp';

export function useItpDetails({ itp }: ItpInHand) {
  const go = useGo();
  const { writer } = useDevice();
  const { id: itpId, projectId, templateId, withdrawn } = itp;
  const byline = useByline(projectId);
  const withdrawal = useAction(() =>
    writer.update(itpType, itp, { withdrawn: !withdrawn }),
  );
  return {
    attachments: useRecordList(itpAttachmentType, { by: { itpId } }).data ?? [],
    whoAndWhen: (made: SiteRecord) => byline(made.createdBy, made.createdAt),
    withdrawal: (useRead(mayWithdraw, itpId).data || withdrawn) && {
      label: withdrawn ? 'Reopen this ITP' : 'Started by mistake? Withdraw it',
      busy: withdrawal.busy,
      onPress: withdrawal.run,
    },
    attach: () => go.to('AttachToItp', { itpId }),
    reinspect: () => go.to('Reinspect', { itpId }),
    openItp: (id: string) => go.to('ItpRun', { itpId: id }),
    openRegister: () => go.to('ItpRegister', { projectId, templateId }),
    back: go.back,
  };
}
