import {
  safetyWalkType,
  siteDateTime,
  walkTemplateType,
  type SafetyWalk,
} from '@site-records/domain';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRecordPages } from '../../../hooks/usePages';
import { useRead } from '../../../hooks/useRead';
import { useMay, useSiteZone } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import {
  readWalkTemplates,
  startWalk,
  type OfferedTemplate,
} from '../application/walks';

export function useWalkList() {
  const { projectId } = useParams<'Walks'>();
  const timeZone = useSiteZone(projectId);
  return {
    projectId,
    read: useRecordPages(safetyWalkType, { projectId }),
    whenOf: ({ signedAt, createdAt }: SafetyWalk) =>
      timeZone && siteDateTime(signedAt ?? createdAt, timeZone),
  };
}

export function useStartWalk() {
  const { projectId } = useParams<'StartWalk'>();
  const device = useDevice();
  const go = useGo();
  return {
    templates: useRead(readWalkTemplates),
    start: useAction(async (template: OfferedTemplate) =>
      go.instead('Walk', {
        walkId: await startWalk(device, projectId, template),
      }),
    ).run,
    edit:
      useMay('edit', walkTemplateType) &&
      ((templateId?: string) => go.to('WalkTemplate', { templateId })),
    back: go.back,
  };
}
