import { projectType } from '@site-records/domain';
import { useRecord } from '../../../hooks/useRecords';
import type { SectionLink } from '../../../navigation/feature';
import { useGo, useParams } from '../../../navigation/useGo';
import { useSections } from './useSections';

export function useProjectSection() {
  const { projectId, section } = useParams<'ProjectSection'>();
  const go = useGo();
  const { title = 'Project', links = [] } =
    useSections().find(one => one.section === section) ?? {};
  return {
    projectId,
    title,
    links,
    projectName: useRecord(projectType, projectId).data?.name,
    open: (link: SectionLink) => go.to(...link.to(projectId)),
    back: () => go.to('ProjectHome', { projectId }),
  };
}
