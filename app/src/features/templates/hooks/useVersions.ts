import { dotted, siteDateTime } from '@site-records/domain';
import { useState } from 'react';
import { tell } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useMemberNames } from '../../../hooks/useRecords';
import { deviceTimeZone } from '../../../infrastructure/deviceTimeZone';
import { useGo, useParams } from '../../../navigation/useGo';
import { readVersion, readVersions } from '../application/readTemplates';
import { saveTemplate } from '../application/saveTemplate';
import { useOutline } from './useOutline';

/** Who saved a version, and when. A template belongs to no site, so the time is the device's. */
function useSavedBy() {
  const nameOf = useMemberNames();
  const timeZone = deviceTimeZone();
  return (kept: { createdAt: string; createdBy: string | null }) =>
    dotted(siteDateTime(kept.createdAt, timeZone), nameOf(kept.createdBy));
}

export function useVersionList() {
  const go = useGo();
  const { templateId } = useParams<'TemplateVersions'>();
  return {
    read: useRead(readVersions, templateId),
    savedBy: useSavedBy(),
    open: (version: number) =>
      go.to('TemplateVersion', { templateId, version: String(version) }),
    back: go.back,
  };
}

const NO_STAGES = [] as const;

export function useVersion() {
  const device = useDevice();
  const go = useGo();
  const { templateId, version } = useParams<'TemplateVersion'>();
  const read = useRead(readVersion, templateId, Number(version));
  const { kept, current } = read.data ?? {};
  const [asking, setAsking] = useState(false);
  return {
    read,
    asking,
    setAsking,
    outline: useOutline(kept?.stages ?? NO_STAGES),
    savedBy: useSavedBy(),
    async restore() {
      if (kept && current) {
        await saveTemplate(device, kept, current);
        tell(`The wording of version ${kept.version} is current again.`);
        go.to('Templates');
      }
    },
    back: go.back,
  };
}
