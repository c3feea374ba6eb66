import {
  counted,
  firstInspection,
  noticeFields,
  noticeLength,
  USUAL_NOTICE_HOURS,
  type ReleaseRequest,
} from '@site-records/domain';
import { tell } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNow } from '../../../hooks/useNow';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { giveNotice, type Asked, type Notice } from '../application/requests';

export interface Asking {
  about: Asked;
  projectId: string;
  timeZone: string;
  /** Empty where the plan names nobody. */
  party: string;
  replaces?: Seen<ReleaseRequest>;
}

/** The form for a notice, filled in from the `contact` that the project last used. */
export function useGiveNotice(
  { about, party, timeZone, replaces }: Asking,
  contact: ReleaseRequest | null,
  onDone: () => void,
) {
  const device = useDevice();
  const now = useNow();
  const noticeHours = contact?.noticeHours ?? USUAL_NOTICE_HOURS;
  const form = useDraftForm<Notice & { otherLots: string[] }>(
    `notice ${Object.values(about).join(' ')} ${party}`,
    {
      fields: noticeFields,
      initial: {
        party: party || (contact?.party ?? 'Engineer'),
        name: contact?.name ?? '',
        email: contact?.email ?? null,
        inspectAt: about.stageId
          ? firstInspection(now, noticeHours, timeZone)
          : null,
        noticeHours,
        message: '',
        otherLots: [],
      },
      async onSubmit({ otherLots, ...notice }) {
        const lots = [about, ...otherLots.map(itpId => ({ ...about, itpId }))];
        await giveNotice(device, lots, notice, replaces);
        onDone();
        tell(`Notice saved for ${counted(lots.length, 'lot')}`);
      },
    },
  );
  return { form, length: noticeLength(form.values, now) };
}
