import { itpTemplateType, itpType } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRecordList, useRole } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { startItp } from '../application/runItp';

export function useStartItp() {
  const { projectId } = useParams<'StartItp'>();
  const device = useDevice();
  const go = useGo();
  const form = useDraftForm(`start ITP ${projectId}`, {
    fields: itpType.fields,
    initial: { templateId: '', location: '' },
    async onSubmit(values) {
      go.instead('ItpRun', {
        itpId: await startItp(device, { projectId, ...values }),
      });
    },
  });
  return {
    form,
    noTemplates: useRecordList(itpTemplateType).data?.length === 0,
    writeTemplate:
      useRole() === 'admin' ? () => go.to('TemplateEditor') : undefined,
    back: go.back,
  };
}
