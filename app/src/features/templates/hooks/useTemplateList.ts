import { itpTemplateType } from '@site-records/domain';
import { useRecordList } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';

export function useTemplateList() {
  const go = useGo();
  const read = useRecordList(itpTemplateType);
  return {
    read,
    templates:
      read.data && [...read.data].sort((a, b) => a.name.localeCompare(b.name)),
    create: () => go.to('TemplateEditor'),
    open: (templateId: string) => go.to('TemplateEditor', { templateId }),
  };
}
