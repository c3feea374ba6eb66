import { useRead } from '../../../hooks/useRead';
import { useGo } from '../../../navigation/useGo';
import { readTemplateList } from '../application/readTemplates';

export function useTemplateList() {
  const go = useGo();
  return {
    read: useRead(readTemplateList),
    create: () => go.to('TemplateEditor'),
    importFile: () => go.to('TemplateImport'),
    browseStarters: () => go.to('TemplateStarters'),
    open: (templateId: string) => go.to('TemplateEditor', { templateId }),
  };
}
