import {
  deliveryType,
  formatAtSite,
  projectType,
  siteDate,
  siteDateTime,
  siteInstant,
  type Project,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNow } from '../../../hooks/useNow';
import {
  useMemberNames,
  useRecord,
  useSiteZone,
} from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { logDelivery } from '../application/writeDiary';

export function useDeliveryProject() {
  return {
    read: useRecord(projectType, useParams<'LogDelivery'>().projectId),
    back: useGo().back,
  };
}

export function useLogDelivery({ id: projectId, timeZone }: Project) {
  const device = useDevice();
  const { back } = useGo();
  const now = useNow();
  const today = siteDate(now, timeZone);
  const { date = today } = useParams<'LogDelivery'>();
  const form = useDraftForm(`delivery ${projectId}`, {
    fields: deliveryType.fields,
    initial: {
      supplier: '',
      items: '',
      docketPhotoId: null as string | null,
      receivedAt:
        date === today
          ? now
          : siteInstant(date, formatAtSite(now, timeZone, 'HH:mm'), timeZone),
    },
    async onSubmit(values) {
      await logDelivery(device, { projectId, ...values });
      back();
    },
  });
  return { form, back };
}

export function useDelivery() {
  const read = useRecord(deliveryType, useParams<'Delivery'>().deliveryId);
  const timeZone = useSiteZone(read.data?.projectId);
  return {
    read,
    received:
      read.data && timeZone && siteDateTime(read.data.receivedAt, timeZone),
    loggedBy: useMemberNames()(read.data?.createdBy),
    back: useGo().back,
  };
}
