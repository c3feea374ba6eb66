import {
  PERMIT_STEPS,
  permitStatus,
  permitType,
  siteDateTime,
  type Permit,
} from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useNow } from '../../../hooks/useNow';
import { useRecordPages } from '../../../hooks/usePages';
import { useSiteZone } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { permitLook } from '../components/permitLooks';

export function usePermitList() {
  const { projectId } = useParams<'Permits'>();
  const now = useNow();
  const timeZone = useSiteZone(projectId);
  return {
    projectId,
    read: useRecordPages(permitType, { projectId }),
    lookOf: (permit: Permit) => permitLook(permit, now, timeZone),
    periodOf: ({ validFrom, validTo }: Permit) =>
      timeZone &&
      `${siteDateTime(validFrom, timeZone)} to ${siteDateTime(validTo, timeZone)}`,
  };
}

export function usePermit(permit: Seen<Permit>) {
  const { writer } = useDevice();
  const now = useNow();
  const timeZone = useSiteZone(permit.projectId);
  const status = permitStatus(permit, now);
  const [closing, setClosing] = useState(false);
  const activate = useAction(() =>
    writer.update(permitType, permit, { status: 'active' }),
  );
  const steps = {
    active: { label: 'Activate permit', onPress: activate.run },
    closed: { label: 'Close permit', onPress: () => setClosing(true) },
  };
  return {
    status,
    look: permitLook(permit, now, timeZone),
    steps: PERMIT_STEPS[status].map(next => steps[next]),
    closing,
    close: () => writer.update(permitType, permit, { status: 'closed' }),
    stopClosing: () => setClosing(false),
  };
}
